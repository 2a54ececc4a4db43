import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { formatNumber, formatTypedPrice } from '../../utils/money';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps
  extends InputProps, Omit<FieldProps, 'counter'> {
  /** Shows a counter. Longer text is kept and reported by validation, never cut. */
  characterLimit?: number | null;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  secureTextEntry,
  ...props
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const counter =
    characterLimit && props.multiline
      ? `${formatNumber(props.value?.length ?? 0)} / ${formatNumber(characterLimit)}`
      : undefined;
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={props.multiline && styles.multiline}
        trailing={
          secureTextEntry && (
            <IconButton
              tone="neutral"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...props}
      />
    </Field>
  );
}

/** Groups digits as they are typed. The iOS keypad includes the letters for "400k" and "1.2m". */
export function PriceField({
  value = '',
  onChangeText,
  ...props
}: TextFieldProps) {
  return (
    <TextField
      leading={<Text variant="heading">£</Text>}
      keyboardType={
        Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'
      }
      autoCorrect={false}
      style={styles.price}
      value={value}
      onChangeText={text =>
        onChangeText?.(formatTypedPrice(value, text.replace('£', '')))
      }
      {...props}
    />
  );
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps) {
  return (
    <TextField
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  price: {
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    fontSize: TYPOGRAPHY.heading.fontSize,
  },
});
