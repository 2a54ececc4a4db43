import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { BillingPlan, BillingService } from '../services/vendorServices';
import { requireOnline } from './client';
import { verifySubscription } from './generated/sdk.gen';
import { invalidateGroups } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export type BillingOutcome = 'active' | 'inactive' | 'pending' | 'abandoned';

async function verifyReceipt(receipt: string | null): Promise<BillingOutcome> {
  if (receipt === null) {
    return 'inactive';
  }
  const { data } = await verifySubscription({ body: { receipt } });
  return data.hasAccess ? 'active' : 'inactive';
}

function useBillingMutation<Variables = void>(
  runAction: (
    billing: BillingService,
    variables: Variables,
  ) => Promise<BillingOutcome>,
) {
  const { billing } = useServices();
  return useApiMutation(
    {
      mutationFn: (variables: Variables) => {
        requireOnline();
        return runAction(billing, variables);
      },
    },
    ['account'],
  );
}

export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}

export function usePurchasePlan() {
  return useBillingMutation(async (billing, plan: BillingPlan) => {
    const result = await billing.purchase(plan);
    return result.status === 'purchased'
      ? verifyReceipt(result.receipt)
      : result.status;
  });
}

export function useRestorePurchase() {
  return useBillingMutation(async billing =>
    verifyReceipt((await billing.restore()).receipt),
  );
}

export function useManageSubscription() {
  return useBillingMutation(async billing => {
    await billing.manage();
    return verifyReceipt((await billing.getStatus()).receipt);
  });
}

/** Reports renewals and approved purchases to the server, at launch and on each return to the foreground. */
export function useStoreStatusSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['storeStatus'],
    queryFn: async () => {
      const { receipt } = await billing.getStatus();
      const outcome = await verifyReceipt(receipt);
      if (receipt !== null) {
        await invalidateGroups(queryClient, ['account']);
      }
      return outcome;
    },
  });
}
