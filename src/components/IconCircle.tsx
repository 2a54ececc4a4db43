import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TONES, TOUCH_TARGET_SIZE, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { useTone } from './useTone';

interface CircleProps {
  tone: Tone;
  size?: number;
}

export function Circle({
  tone,
  size = TOUCH_TARGET_SIZE,
  children,
}: PropsWithChildren<CircleProps>) {
  const { backgroundStyle } = useTone(tone);
  return (
    <View
      style={[styles.circle, { width: size, height: size }, backgroundStyle]}
    >
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  tone = 'success',
  size = 40,
}: Partial<CircleProps> & { icon: IconName }) {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
