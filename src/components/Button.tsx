import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  CONTROL_HEIGHT,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type Tone,
} from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTone } from './useTone';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the remaining width of a row. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  grow,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { backgroundStyle, foreground } = useTone(
    isDisabled ? 'neutral' : tone,
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        backgroundStyle,
      ]}
    >
      <Row style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator
          aria-label="Working"
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 7 },
  hidden: { opacity: 0 },
});
