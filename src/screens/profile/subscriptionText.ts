import type { Subscription } from '../../api/generated/types.gen';
import { PLAN_LABELS } from '../../constants/labels';
import { formatDate, getAgeInDays } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

export function describeSubscription(
  { status, plan, currentPeriodEnd, accessEndsAt, isGranted }: Subscription,
  hasPlus: boolean,
): string {
  if (!hasPlus || !plan || !currentPeriodEnd || !accessEndsAt) {
    return status === 'none'
      ? "See homes before they're for sale"
      : 'Ended. You still follow your homes.';
  }
  if (status === 'past_due') {
    return `Payment failed · ${formatCount(Math.max(1, -getAgeInDays(accessEndsAt)), 'day')} left to fix it`;
  }
  return joinDetails(
    isGranted ? 'Complimentary' : PLAN_LABELS[plan],
    `Until ${formatDate(currentPeriodEnd, 'full')}`,
  );
}
