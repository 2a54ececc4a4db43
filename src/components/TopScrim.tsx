import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

/** Darkens the top of a photo, so that the status bar stays legible over it. */
export function TopScrim({
  height,
  opacity,
}: {
  height: number;
  opacity: number;
}) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  return (
    <View style={styles.scrim}>
      <Svg width={width} height={height} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.brandSurface}
              stopOpacity={opacity}
            />
            <Stop offset="1" stopColor={colors.brandSurface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
