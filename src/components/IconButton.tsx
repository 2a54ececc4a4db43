import { ActivityIndicator, StyleSheet } from 'react-native';

import { TONES, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Circle } from './IconCircle';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'secondary',
  size,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <Circle tone={tone} size={size}>
        {isLoading ? (
          <ActivityIndicator aria-label="Working" color={colors[foreground]} />
        ) : (
          <Icon name={icon} size={24} color={foreground} />
        )}
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
