import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's main actions, and rises with the keyboard. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - SPACING.md }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    // Content scrolls behind the rounded corners.
    marginTop: -RADII.section,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
}));
