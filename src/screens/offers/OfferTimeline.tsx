import { View } from 'react-native';

import type {
  ChainEntry,
  Offer,
  OfferChain,
} from '../../api/generated/types.gen';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OfferStatusPill } from '../../components/offers/OfferStatusPill';
import { Panel, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatRecentDay, formatTime } from '../../utils/dates';
import { getAskingPrice } from '../../utils/homeText';
import { describePriceDifference, formatPrice } from '../../utils/money';
import { describeOfferChange, getOtherPartyName } from './offerText';

function TimelineEntry({
  entry,
  latestOffer,
}: {
  entry: ChainEntry;
  latestOffer: Offer;
}) {
  const styles = useStyles();
  const isLatest = entry.id === latestOffer.id;
  const askingPrice = getAskingPrice(latestOffer.home);
  const author =
    entry.fromRole === latestOffer.myRole
      ? 'You'
      : getOtherPartyName(latestOffer);
  return (
    <Row gap="md" align="stretch">
      <Stack gap="xs" align="center">
        <View style={[styles.dot, isLatest && styles.latestDot]} />
        {!isLatest && <View style={styles.line} />}
      </Stack>
      <Stack grow gap="sm" style={!isLatest && styles.earlierEntry}>
        <Stack>
          <Text variant="caption" color="textMuted">
            {author} {entry.parentOfferId ? 'countered' : 'offered'} ·{' '}
            {formatRecentDay(entry.createdAt)}, {formatTime(entry.createdAt)}
          </Text>
          <Row justify="space-between" wrap>
            <Text
              variant={isLatest ? 'display' : 'heading'}
              color={isLatest ? 'text' : 'textMuted'}
            >
              {formatPrice(entry.amount)}
            </Text>
            <OfferStatusPill
              offer={isLatest ? latestOffer : entry}
              myRole={latestOffer.myRole}
            />
          </Row>
          {isLatest && askingPrice !== null && (
            <Text variant="caption" color="textMuted">
              {describePriceDifference(entry.amount, askingPrice)}
            </Text>
          )}
        </Stack>
        {entry.note !== '' && (
          <Panel>
            <Text>“{entry.note}”</Text>
          </Panel>
        )}
      </Stack>
    </Row>
  );
}

export function OfferTimeline({
  chain: { offers, latestOffer },
}: {
  chain: OfferChain;
}) {
  return (
    <Section>
      <Stack>
        {offers.map(entry => (
          <TimelineEntry
            key={entry.id}
            entry={entry}
            latestOffer={latestOffer}
          />
        ))}
      </Stack>
      {latestOffer.isAutoRejected && (
        <Notice
          tone="warning"
          icon="information-outline"
          message={describeOfferChange(latestOffer)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  dot: {
    width: 14,
    height: 14,
    marginTop: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  latestDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  earlierEntry: { paddingBottom: SPACING.lg },
}));
