import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import {
  usePlans,
  usePurchasePlan,
  type BillingOutcome,
} from '../../api/subscriptions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import type { BillingPlan } from '../../services/vendorServices';
import { formatPrice } from '../../utils/money';
import { PLAN_PERIODS, PlanPicker } from './PlanPicker';

const OUTCOME_NOTICES: Partial<
  Record<BillingOutcome, { title: string; message: string }>
> = {
  pending: {
    title: 'Waiting for approval',
    message: 'Fanlight Plus starts as soon as the payment is approved.',
  },
  abandoned: {
    title: 'Purchase cancelled',
    message: "You haven't been charged.",
  },
  inactive: {
    title: "That subscription isn't active",
    message: 'Check your payment details in the store.',
  },
};

export function PurchasePanel() {
  const plansQuery = usePlans();
  const purchasePlanMutation = usePurchasePlan();
  const [selectedPlan, setSelectedPlan] = useState<BillingPlan>('annual');
  const plans = plansQuery.data;

  if (plansQuery.isError) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title="We couldn't load the prices"
        trailing={
          <TextButton
            label="Retry"
            color="onErrorContainer"
            onPress={() => void plansQuery.refetch()}
          />
        }
      />
    );
  }
  if (!plans) {
    return (
      <Notice
        tone="brand"
        icon="timer-sand"
        message={
          plansQuery.isPaused
            ? "Prices will load when you're back online."
            : 'Loading prices…'
        }
      />
    );
  }
  const price = plans.find(({ plan }) => plan === selectedPlan) ?? plans[0];
  if (!price) {
    return (
      <Notice
        tone="brand"
        icon="information-outline"
        title="Purchases are not available in this build."
      />
    );
  }

  const outcomeNotice =
    purchasePlanMutation.data && OUTCOME_NOTICES[purchasePlanMutation.data];
  return (
    <>
      <PlanPicker
        plans={plans}
        selectedPlan={price.plan}
        onSelect={setSelectedPlan}
      />
      {outcomeNotice && (
        <Notice
          isAlert
          tone="brand"
          icon="information-outline"
          {...outcomeNotice}
        />
      )}
      {purchasePlanMutation.isError && (
        <Notice
          isAlert
          tone="error"
          icon="alert-circle-outline"
          title="The purchase didn't go through"
          message={`${getErrorMessage(purchasePlanMutation.error)} If you were charged, tap Restore.`}
        />
      )}
      <Button
        tone="accent"
        label={`Upgrade for ${formatPrice(price.pricePence)} ${PLAN_PERIODS[price.plan]}`}
        isLoading={purchasePlanMutation.isPending}
        onPress={() => purchasePlanMutation.mutate(price.plan)}
      />
    </>
  );
}
