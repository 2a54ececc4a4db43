import { useQuery } from '@tanstack/react-query';

import {
  createOwnerUpdateMutation,
  getInterestSummaryOptions,
  listInterestHomesInfiniteOptions,
  listInterestsInfiniteOptions,
  registerInterestMutation,
  withdrawInterestMutation,
} from './generated/@tanstack/react-query.gen';
import type { InterestFilter } from './generated/types.gen';
import { usePagedQuery } from './paging';
import { keepPreviousDataOnline } from './queryStatus';
import { useApiMutation } from './useApiMutation';

export function useInterests(homeId: string, filter: InterestFilter) {
  const request = { path: { homeId }, query: { filter } };
  return usePagedQuery(
    {
      ...listInterestsInfiniteOptions(request),
      placeholderData: keepPreviousDataOnline,
    },
    request,
  );
}

export function useInterestSummary(homeId: string) {
  return useQuery(getInterestSummaryOptions({ path: { homeId } }));
}

export function useInterestHomes() {
  return usePagedQuery(listInterestHomesInfiniteOptions(), {});
}

export function useRegisterInterest() {
  return useApiMutation(registerInterestMutation(), [
    'homes',
    'interests',
    'browse',
  ]);
}

export function useWithdrawInterest() {
  return useApiMutation(withdrawInterestMutation(), [
    'homes',
    'interests',
    'browse',
  ]);
}

export function useCreateOwnerUpdate() {
  return useApiMutation(createOwnerUpdateMutation(), ['homes']);
}
