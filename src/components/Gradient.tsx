import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface GradientProps {
  edge: 'top' | 'bottom';
  height: number;
  color: ColorName;
  /** Evenly spaced, from top to bottom. */
  opacities: number[];
}

/** A full-width fade at one edge of its parent, which keeps the controls over it legible. */
export function Gradient({ edge, height, color, opacities }: GradientProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  return (
    <View style={[styles.gradient, styles[edge]]}>
      <Svg width={width} height={height} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={colors[color]}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { top: 0 },
  bottom: { bottom: 0 },
  gradient: { position: 'absolute', pointerEvents: 'none' },
});
