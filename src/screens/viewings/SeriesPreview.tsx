import type {
  ErrorCode,
  SeriesResult,
  SkippedSlot,
} from '../../api/generated/types.gen';
import { Grid } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { TimeTile } from './TimeTile';

const LISTED_SKIP_COUNT = 4;

const SKIP_REASONS: Partial<Record<ErrorCode, string>> = {
  slot_overlap: 'you already have a viewing time then',
  time_in_past: 'it has already passed',
  time_nonexistent: 'the clocks go forward then',
};

function describeSkippedSlots(skippedSlots: SkippedSlot[]): string {
  const lines = skippedSlots
    .slice(0, LISTED_SKIP_COUNT)
    .map(
      ({ date, startTime, reason }) =>
        `${formatDate(date, 'shortDay')} at ${startTime} is left out: ${SKIP_REASONS[reason] ?? "it isn't available"}.`,
    );
  const otherCount = skippedSlots.length - lines.length;
  return [
    ...lines,
    ...(otherCount > 0
      ? [`${formatCount(otherCount, 'more is', 'more are')} left out too.`]
      : []),
  ].join('\n');
}

export function SeriesPreview({
  preview: { createdSlots, skippedSlots },
}: {
  preview: SeriesResult;
}) {
  const dates = [...new Set(createdSlots.map(slot => slot.date))];
  const times = [...new Set(createdSlots.map(slot => slot.startTime))].sort();
  return (
    <Section
      title="Preview"
      trailing={
        dates[0] &&
        `${formatCount(dates.length, 'day')} from ${formatDate(dates[0], 'shortDay')}`
      }
    >
      {times.length > 0 ? (
        <Grid columnCount={3}>
          {times.map(time => (
            <TimeTile key={time} time={time} />
          ))}
        </Grid>
      ) : (
        <Text color="textMuted">
          No new times fit. Try other days or a longer window.
        </Text>
      )}
      {skippedSlots.length > 0 && (
        <Notice
          tone="warning"
          icon="information-outline"
          message={describeSkippedSlots(skippedSlots)}
        />
      )}
    </Section>
  );
}
