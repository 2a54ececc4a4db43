import {
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Button } from '../Button';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { OfflineBanner } from '../screen/OfflineBanner';
import { useBottomInset } from '../screen/useBottomInset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

interface SheetProps {
  title?: string;
  message?: string;
  /** Shown at the end of the title's row. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Asks before a backdrop tap or the back button discards what was typed. */
  isDirty?: boolean;
  /** Blocks dismissal, which would hide the outcome of a request in flight. */
  isBusy?: boolean;
}

export function Sheet({
  title,
  message,
  trailing,
  footer,
  isDirty = false,
  isBusy = false,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { closeSheet, dismissHandlerRef } = useSheets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { scrollRef, contentRef } = useFocusedFieldScroll();

  function requestDismissal() {
    if (isBusy) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  }

  useImperativeHandle(dismissHandlerRef, () => requestDismissal);

  return (
    <View
      style={[styles.sheet, { paddingBottom }]}
      onAccessibilityEscape={requestDismissal}
    >
      <Touchable
        aria-label="Close"
        hitSlop={SPACING.md}
        onPress={requestDismissal}
        style={styles.handleArea}
      >
        <View style={styles.handle} />
      </Touchable>
      <ScrollView
        style={styles.scroller}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <OfflineBanner />
          {title && (
            <Stack gap="sm">
              <Row>
                <Text variant="title" role="heading" grow>
                  {title}
                </Text>
                {trailing}
              </Row>
              {message && <Text color="textMuted">{message}</Text>}
            </Stack>
          )}
          {children}
        </View>
      </ScrollView>
      <Stack gap="sm" style={styles.footer}>
        {isConfirmingDiscard ? (
          <>
            <Notice
              isAlert
              tone="warning"
              icon="pencil-outline"
              title="Discard what you typed?"
            />
            <Row wrap>
              <Button grow tone="error" label="Discard" onPress={closeSheet} />
              <Button
                grow
                label="Keep editing"
                onPress={() => setIsConfirmingDiscard(false)}
              />
            </Row>
          </>
        ) : (
          footer
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  scroller: { flexGrow: 0 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
}));
