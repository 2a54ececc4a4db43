import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../utils/text';

const RATING_LABELS = [
  'Not for us',
  'Unsure',
  'It was OK',
  'Liked it',
  'Loved it',
];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'star' : 'outline'}
    />
  );
}

export function Stars({ rating }: { rating: number }) {
  return (
    <Row accessible gap="none" role="img" aria-label={`${rating} out of 5`}>
      {RATING_LABELS.map((label, index) => (
        <Star key={label} isFilled={index < rating} size={16} />
      ))}
    </Row>
  );
}

export function StarPicker({
  rating,
  onChange,
}: {
  rating: number | null;
  onChange: (rating: number) => void;
}) {
  return (
    <Stack align="center">
      <Row gap="xs" role="radiogroup" aria-label="Rating">
        {RATING_LABELS.map((label, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={`${formatCount(index + 1, 'star')}, ${label}`}
            aria-checked={rating === index + 1}
            onPress={() => onChange(index + 1)}
          >
            <Star isFilled={index < (rating ?? 0)} size={48} />
          </Touchable>
        ))}
      </Row>
      <Text color="textMuted">
        {rating ? RATING_LABELS[rating - 1] : 'Tap a star'}
      </Text>
    </Stack>
  );
}
