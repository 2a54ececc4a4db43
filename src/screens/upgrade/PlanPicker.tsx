import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PLAN_LABELS } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import type { BillingPlan, PlanPrice } from '../../services/vendorServices';
import { formatPrice } from '../../utils/money';

export const PLAN_PERIODS: Record<BillingPlan, string> = {
  annual: 'a year',
  monthly: 'a month',
};

function getAnnualSavingPercent(plans: PlanPrice[]): number {
  const annual = plans.find(({ plan }) => plan === 'annual');
  const monthly = plans.find(({ plan }) => plan === 'monthly');
  return annual && monthly
    ? Math.floor((1 - annual.pricePence / (monthly.pricePence * 12)) * 100)
    : 0;
}

interface PlanPickerProps {
  plans: PlanPrice[];
  selectedPlan: BillingPlan;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  const savingPercent = getAnnualSavingPercent(plans);
  return (
    <Row role="radiogroup" aria-label="Plan" align="stretch">
      {plans.map(({ plan, pricePence }) => (
        <Touchable
          key={plan}
          role="radio"
          aria-checked={plan === selectedPlan}
          onPress={() => onSelect(plan)}
          style={[styles.plan, plan === selectedPlan && styles.selectedPlan]}
        >
          <Row gap="none" justify="space-between" wrap style={styles.name}>
            <Text variant="caption" color="onBrand">
              {PLAN_LABELS[plan]}
            </Text>
            {plan === 'annual' && savingPercent > 0 && (
              <Pill tone="accent" label={`Save ${savingPercent}%`} />
            )}
          </Row>
          <Text variant="title" color="onBrand">
            {formatPrice(pricePence)}
          </Text>
          <Text variant="label" color="onBrandMuted">
            {PLAN_PERIODS[plan]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  plan: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADII.panel,
    borderWidth: 2,
    borderColor: colors.brandOverlay,
  },
  selectedPlan: {
    borderColor: colors.accent,
    backgroundColor: colors.brandOverlay,
  },
  name: { minHeight: 26, alignContent: 'center' },
}));
