import type { Slot } from '../../api/generated/types.gen';
import { Grid, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TimeTile } from './TimeTile';

const DAY_PARTS = [
  { title: 'Morning', start: '00:00', end: '12:00' },
  { title: 'Afternoon', start: '12:00', end: '17:00' },
  { title: 'Evening', start: '17:00', end: '24:00' },
];

interface BookableTimesProps {
  slots: Slot[];
  bookingSlotId: string | null;
  onBook: (slot: Slot) => void;
}

function describeUnavailability(slot: Slot): string | undefined {
  if (slot.status === 'booked') {
    return 'Your time';
  }
  return slot.hasClash ? "You're busy" : undefined;
}

export function BookableTimes({
  slots,
  bookingSlotId,
  onBook,
}: BookableTimesProps) {
  const durations = [...new Set(slots.map(slot => slot.durationMin))];

  function renderSlot(slot: Slot) {
    const isBookable = slot.allowedActions.includes('book');
    const note =
      describeUnavailability(slot) ??
      (durations.length > 1 ? `${slot.durationMin} min` : undefined);
    return (
      <Touchable
        key={slot.id}
        aria-label={isBookable ? `Book ${slot.startTime}` : undefined}
        disabled={!isBookable}
        onPress={() => onBook(slot)}
      >
        {slot.id === bookingSlotId ? (
          <TimeTile time={slot.startTime} note="Booking…" tone="primary" />
        ) : (
          <TimeTile
            time={slot.startTime}
            note={note}
            tone={isBookable ? 'success' : 'neutral'}
          />
        )}
      </Touchable>
    );
  }

  const dayParts = DAY_PARTS.map(({ title, start, end }) => ({
    title,
    partSlots: slots.filter(
      ({ startTime }) => startTime >= start && startTime < end,
    ),
  })).filter(({ partSlots }) => partSlots.length > 0);

  return dayParts.map(({ title, partSlots }, index) => (
    <Stack key={title} gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        {index === 0 && durations.length === 1 && (
          <Text variant="caption" color="textMuted">
            {durations[0]} minutes each
          </Text>
        )}
      </Row>
      <Grid columnCount={3}>{partSlots.map(renderSlot)}</Grid>
    </Stack>
  ));
}
