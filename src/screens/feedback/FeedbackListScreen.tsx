import { StyleSheet } from 'react-native';

import { useFeedback } from '../../api/feedback';
import type { FeedbackPage, PriceView } from '../../api/generated/types.gen';
import { zPriceView } from '../../api/generated/zod.gen';
import { useHome } from '../../api/homes';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Header } from '../../components/screen/Header';
import { PagedRows } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Panel, Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { PRICE_VIEW_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/text';
import { FeedbackEntry } from './FeedbackEntry';
import { Stars } from './Stars';

function FeedbackSummary({
  totals,
  onEdit,
}: {
  totals: FeedbackPage;
  onEdit?: () => void;
}) {
  const counts: Record<PriceView, number> = {
    too_high: totals.tooHighCount,
    fair: totals.fairCount,
    low: totals.lowCount,
  };
  const totalCount = counts.too_high + counts.fair + counts.low;
  if (totals.averageRating === null) {
    return null;
  }
  return (
    <Section>
      <Row gap="xl">
        <Stack align="center">
          <Text variant="hero">{totals.averageRating.toFixed(1)}</Text>
          <Stars rating={Math.round(totals.averageRating)} />
          <Text variant="label" color="textMuted">
            {formatCount(totalCount, 'viewing')}
          </Text>
        </Stack>
        <Stack grow gap="sm">
          {zPriceView.options.map(priceView => (
            <Row key={priceView}>
              <Text variant="caption" style={styles.barLabel}>
                {PRICE_VIEW_LABELS[priceView]}
              </Text>
              <Stack grow>
                <ProgressBar
                  label={PRICE_VIEW_LABELS[priceView]}
                  fraction={counts[priceView] / totalCount}
                  trackColor="surfaceMuted"
                />
              </Stack>
              <Text
                variant="captionStrong"
                align="right"
                style={styles.barCount}
              >
                {counts[priceView]}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
      <Panel tone="success">
        <Row>
          <Text grow variant="captionStrong" color="onPrimaryContainer">
            {counts.too_high ? `${counts.too_high} of ${totalCount}` : 'Nobody'}{' '}
            found the price too high
          </Text>
          {onEdit && <Button isCompact label="Edit listing" onPress={onEdit} />}
        </Row>
      </Panel>
    </Section>
  );
}

export function FeedbackListScreen({
  navigation,
  route,
}: ScreenProps<'FeedbackList'>) {
  const { homeId } = route.params;
  const home = useHome(homeId).data;
  const feedbackQuery = useFeedback(homeId);
  const totals = feedbackQuery.data?.pages[0];
  const editListing = home?.allowedActions.includes('edit')
    ? () => navigation.navigate('EditListing', { homeId })
    : undefined;
  return (
    <Screen>
      <Header title="Feedback" subtitle={home?.addressLine} />
      <PagedRows
        query={feedbackQuery}
        header={
          totals && <FeedbackSummary totals={totals} onEdit={editListing} />
        }
        renderRow={(feedback, hasDivider) => (
          <FeedbackEntry feedback={feedback} hasDivider={hasDivider} />
        )}
        empty={
          <EmptyState
            illustration="messages"
            title="No feedback yet"
            message="We ask every buyer after their viewing. Only you and your agent can read it."
            action={{
              label: 'See viewings',
              onPress: () => navigation.navigate('Schedule', { homeId }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  barLabel: { minWidth: 58 },
  barCount: { minWidth: SPACING.lg },
});
