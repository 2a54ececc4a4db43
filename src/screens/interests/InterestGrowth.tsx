import { useWindowDimensions } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { InterestSummary } from '../../api/generated/types.gen';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDate, getAgeInDays } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { pluraliseNoun } from '../../utils/text';

const CHART_HEIGHT = 68;
const STROKE_WIDTH = 2.5;

/** A step line from the day before the first interest to the end of today. */
function buildStepPath(
  { growth, totalCount }: InterestSummary,
  firstDate: string,
  width: number,
): string {
  const dayCount = getAgeInDays(firstDate) + 2;
  const baseline = CHART_HEIGHT - STROKE_WIDTH;
  const steps = growth.map(({ date, count }) => {
    const x = width * (1 - (getAgeInDays(date) + 1) / dayCount);
    const y = baseline - (count / totalCount) * (baseline - STROKE_WIDTH);
    return `H${x}V${y}`;
  });
  return `M0 ${baseline}${steps.join('')}H${width}`;
}

export function InterestGrowth({ summary }: { summary: InterestSummary }) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const firstDate = summary.growth[0]?.date;
  if (!firstDate) {
    return null;
  }
  const line = buildStepPath(summary, firstDate, width);
  return (
    <Section>
      <Row wrap justify="space-between">
        <Row align="baseline">
          <Text variant="display">{formatNumber(summary.totalCount)}</Text>
          <Text color="textMuted">
            {pluraliseNoun(summary.totalCount, 'buyer')} waiting
          </Text>
        </Row>
        {summary.thisMonthCount > 0 && (
          <Pill
            tone="success"
            label={`+${formatNumber(summary.thisMonthCount)} this month`}
          />
        )}
      </Row>
      <Svg width={width} height={CHART_HEIGHT} aria-hidden>
        <Path d={`${line}V${CHART_HEIGHT}H0z`} fill={colors.primaryContainer} />
        <Path
          d={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          {formatDate(firstDate, 'monthYear')}
        </Text>
        <Text variant="label" color="textMuted">
          Today
        </Text>
      </Row>
    </Section>
  );
}
