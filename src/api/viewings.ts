import { useQuery } from '@tanstack/react-query';

import {
  acceptViewingRequestMutation,
  bookSlotMutation,
  cancelViewingMutation,
  createViewingRequestMutation,
  declineViewingRequestMutation,
  getViewingOptions,
  listBuyerViewingsInfiniteOptions,
  listSellerViewingsInfiniteOptions,
  listViewingRequestsInfiniteOptions,
  setViewingNoteMutation,
  withdrawViewingRequestMutation,
} from './generated/@tanstack/react-query.gen';
import type { ViewingPeriod } from './generated/types.gen';
import { MAX_PAGE_SIZE, usePagedQuery } from './paging';
import type { QueryGroup } from './queryGroups';
import { useApiMutation } from './useApiMutation';

const BOOKING_GROUPS: QueryGroup[] = [
  'viewings',
  'homes',
  'browse',
  'inbox',
  'messages',
];

export function useBuyerViewings(period: ViewingPeriod) {
  return usePagedQuery(
    listBuyerViewingsInfiniteOptions({ query: { period } }),
    {},
  );
}

export function useSellerViewings() {
  return usePagedQuery(listSellerViewingsInfiniteOptions(), {});
}

export function useViewing(slotId: string) {
  return useQuery(getViewingOptions({ path: { slotId } }));
}

export function useViewingRequests() {
  return usePagedQuery(
    listViewingRequestsInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
    {},
  );
}

export function useBookSlot() {
  return useApiMutation(bookSlotMutation(), BOOKING_GROUPS);
}

export function useCancelViewing() {
  return useApiMutation(cancelViewingMutation(), BOOKING_GROUPS);
}

export function useSetViewingNote() {
  return useApiMutation(setViewingNoteMutation(), ['viewings']);
}

export function useCreateViewingRequest() {
  return useApiMutation(createViewingRequestMutation(), ['viewings']);
}

export function useAcceptViewingRequest() {
  return useApiMutation(acceptViewingRequestMutation(), BOOKING_GROUPS);
}

export function useDeclineViewingRequest() {
  return useApiMutation(declineViewingRequestMutation(), ['viewings', 'homes']);
}

export function useWithdrawViewingRequest() {
  return useApiMutation(withdrawViewingRequestMutation(), ['viewings']);
}
