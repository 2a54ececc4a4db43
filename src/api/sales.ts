import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelSaleMutation,
  getSaleOptions,
  getSaleQueryKey,
  setConveyancerMutation,
  setSaleStepMutation,
} from './generated/@tanstack/react-query.gen';
import { ALL_GROUPS } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export function useSale(saleId: string) {
  return useQuery(getSaleOptions({ path: { saleId } }));
}

export function useSetSaleStep() {
  const queryClient = useQueryClient();
  return useApiMutation(
    {
      ...setSaleStepMutation(),
      scope: { id: 'saleSteps' },
      onSuccess: sale =>
        queryClient.setQueryData(
          getSaleQueryKey({ path: { saleId: sale.id } }),
          sale,
        ),
    },
    ['offers', 'homes'],
  );
}

export function useSetConveyancer() {
  return useApiMutation(setConveyancerMutation(), ['offers']);
}

export function useCancelSale() {
  return useApiMutation(cancelSaleMutation(), ALL_GROUPS);
}
