import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  CONTROL_HEIGHT,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../../constants/theme';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import { Row } from '../Layout';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isRound?: boolean;
}

export function Input({
  leading,
  trailing,
  isInvalid,
  isRound,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="xs"
      style={[
        styles.frame,
        isRound && styles.round,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 14,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceMuted,
  },
  round: { borderRadius: CONTROL_HEIGHT / 2 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.onErrorContainer },
  // A line height would push single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
