import { StyleSheet } from 'react-native';

import type { Slot } from '../../api/generated/types.gen';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

export function TimeColumn({
  interval,
}: {
  interval: Pick<Slot, 'startTime' | 'durationMin'>;
}) {
  return (
    <Stack style={styles.column}>
      <Text variant="bodyStrong">{interval.startTime}</Text>
      <Text variant="label" color="textMuted">
        {interval.durationMin} min
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 48 } });
