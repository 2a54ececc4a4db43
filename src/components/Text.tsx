import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row, and wraps inside it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        grow ? styles.grow : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
