import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../api/errors';
import { RADII, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { createStylesHook } from '../contexts/ThemeContext';
import { ToastContext, type Toasts } from '../contexts/ToastContext';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  outcome: 'success' | 'error';
}

export function ToastHost({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    haptics.triggerFeedback(toast.outcome);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, toast]);

  const toasts = useMemo(
    (): Toasts => ({
      showSuccess: message => setToast({ message, outcome: 'success' }),
      showFailure: message => setToast({ message, outcome: 'error' }),
      showError: error =>
        setToast({ message: getErrorMessage(error), outcome: 'error' }),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp}
          role="alert"
          style={[styles.toast, { top: insets.top + SPACING.sm }]}
        >
          <Icon
            name={
              toast.outcome === 'success'
                ? 'check-circle-outline'
                : 'alert-circle-outline'
            }
            color="surface"
          />
          <Text variant="bodyStrong" color="surface" grow>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(colors => ({
  // At the top, where the keyboard cannot cover it.
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
