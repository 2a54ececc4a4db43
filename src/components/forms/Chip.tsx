import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTone } from '../useTone';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  /** Shown above the label. */
  icon?: IconName;
  trailingIcon?: IconName;
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  grow,
  accessibilityLabel = label,
}: ChipProps) {
  const { backgroundStyle, foreground } = useTone(
    isSelected ? 'selected' : 'secondary',
  );
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, grow && styles.grow, backgroundStyle]}
    >
      {icon && <Icon name={icon} size={24} color={foreground} />}
      <Row gap="xs">
        <Text variant="chip" color={foreground} align="center">
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color={foreground} />
        )}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grow: { flexGrow: 1, paddingHorizontal: 3 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
  },
});
