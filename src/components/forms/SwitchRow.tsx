import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, which gives the switch a full-size touch target. */
export function SwitchRow({
  title,
  subtitle,
  accessibilityLabel = title,
  value,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  track: {
    width: 50,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: colors.onBrand,
  },
}));
