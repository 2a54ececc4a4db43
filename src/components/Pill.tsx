import { StyleSheet } from 'react-native';

import { RADII, SPACING, type ColorName, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTone } from './useTone';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dotColor?: ColorName;
}

export function Pill({ label, tone = 'neutral', icon, dotColor }: PillProps) {
  const { backgroundStyle, foreground } = useTone(tone);
  return (
    <Row gap="xs" style={[styles.pill, backgroundStyle]}>
      {dotColor && <Icon name="circle" size={10} color={dotColor} />}
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="labelStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.panel,
  },
});
