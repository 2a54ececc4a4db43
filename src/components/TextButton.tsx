import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE, type ColorName } from '../constants/theme';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextProps['variant'];
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'onPrimaryContainer',
  variant = 'bodyStrong',
  accessibilityLabel,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
