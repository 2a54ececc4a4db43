import { FlatList, StyleSheet } from 'react-native';

import type { ScheduleDay } from '../../api/generated/types.gen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTone } from '../../components/useTone';
import { RADII, SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';

interface DayStripProps {
  days: ScheduleDay[];
  selectedDate: string | undefined;
  describeDay: (day: ScheduleDay) => string;
  onSelect: (date: string) => void;
}

function DayTile({
  date,
  summary,
  isSelected,
  onPress,
}: {
  date: string;
  summary: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { backgroundStyle, foreground } = useTone(
    isSelected ? 'selected' : 'secondary',
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'longDay')}, ${summary}`}
      onPress={onPress}
      style={[styles.tile, backgroundStyle]}
    >
      <Text variant="label" color={foreground}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" color={foreground}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <Text
        variant="labelStrong"
        color={isSelected ? foreground : 'onPrimaryContainer'}
      >
        {summary}
      </Text>
    </Touchable>
  );
}

export function DayStrip({
  days,
  selectedDate,
  describeDay,
  onSelect,
}: DayStripProps) {
  return (
    <FlatList
      horizontal
      data={days}
      keyExtractor={day => day.date}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: day }) => (
        <DayTile
          date={day.date}
          summary={describeDay(day)}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: {
    minWidth: 62,
    padding: SPACING.sm,
    borderRadius: RADII.panel,
    alignItems: 'center',
  },
});
