import { View } from 'react-native';

import type { Dashboard } from '../../api/generated/types.gen';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { formatCount, pluraliseNoun } from '../../utils/text';

const CHART_HEIGHT = 60;
const MIN_BAR_HEIGHT = 6;

/** Bars are darker from the day of a price reduction. */
export function ViewsChart({
  dashboard,
  priceReducedAt,
}: {
  dashboard: Dashboard;
  priceReducedAt: string | null;
}) {
  const styles = useStyles();
  const days = dashboard.dailyViews;
  const counts = days.map(day => day.count);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const maxCount = Math.max(1, ...counts);
  const reductionIndex = days.findIndex(day =>
    priceReducedAt?.startsWith(day.date),
  );
  return (
    <Section>
      <Row align="baseline">
        <Text variant="title">{formatNumber(totalCount)}</Text>
        <Text grow variant="caption" color="textMuted">
          {pluraliseNoun(totalCount, 'view')} in {days.length} days
        </Text>
        <Text variant="caption" color="textMuted">
          {formatCount(dashboard.favouriteCount, 'save')}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Daily views, oldest first: ${counts.join(', ')}`}
        style={styles.chart}
      >
        {days.map((day, index) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              (index < reductionIndex || day.count === 0) && styles.mutedBar,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (day.count / maxCount) * CHART_HEIGHT,
                ),
              },
            ]}
          />
        ))}
      </View>
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          {days[0] && formatDate(days[0].date)}
        </Text>
        {priceReducedAt && reductionIndex >= 0 && (
          <Text variant="label" color="textMuted">
            Price reduced {formatDate(priceReducedAt)}
          </Text>
        )}
        <Text variant="label" color="textMuted">
          Today
        </Text>
      </Row>
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
  },
  bar: { flex: 1, borderRadius: 6, backgroundColor: colors.primary },
  mutedBar: { backgroundColor: colors.primaryMuted },
}));
