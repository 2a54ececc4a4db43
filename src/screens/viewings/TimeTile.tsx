import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useTone } from '../../components/useTone';
import { RADII, SPACING, type Tone } from '../../constants/theme';

export function TimeTile({
  time,
  note,
  tone = 'success',
}: {
  time: string;
  note?: string;
  tone?: Tone;
}) {
  const { backgroundStyle, foreground } = useTone(tone);
  return (
    <View style={[styles.tile, backgroundStyle]}>
      <Text variant="bodyStrong" color={foreground}>
        {time}
      </Text>
      {note && (
        <Text variant="label" color={foreground} align="center">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 48,
    padding: SPACING.xs,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
