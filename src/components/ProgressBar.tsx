import { StyleSheet, View } from 'react-native';

import { RADII, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps {
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.round },
});
