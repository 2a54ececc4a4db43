import type { Feedback, PriceView } from '../../api/generated/types.gen';
import { Divider, Stack } from '../../components/Layout';
import { PersonRow } from '../../components/people/PersonRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { PRICE_VIEW_LABELS } from '../../constants/labels';
import { SPACING, type Tone } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Stars } from './Stars';

const PRICE_VIEW_TONES: Record<PriceView, Tone> = {
  too_high: 'warning',
  fair: 'success',
  low: 'info',
};

export function FeedbackEntry({
  feedback,
  hasDivider,
}: {
  feedback: Feedback;
  hasDivider?: boolean;
}) {
  return (
    <Stack>
      <PersonRow
        person={feedback.buyer}
        subtitle={joinDetails(
          formatDate(feedback.createdAt),
          feedback.askingPrice !== null &&
            `at ${formatPrice(feedback.askingPrice)}`,
        )}
        trailing={
          <Stack gap="xs" align="flex-end">
            <Stars rating={feedback.rating} />
            <Pill
              label={PRICE_VIEW_LABELS[feedback.priceView]}
              tone={PRICE_VIEW_TONES[feedback.priceView]}
            />
          </Stack>
        }
      />
      {feedback.comment !== '' && (
        <Text style={{ paddingBottom: SPACING.md }}>{feedback.comment}</Text>
      )}
      {hasDivider && <Divider />}
    </Stack>
  );
}
