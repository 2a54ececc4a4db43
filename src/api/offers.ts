import { useQuery } from '@tanstack/react-query';

import {
  acceptOfferMutation,
  counterOfferMutation,
  createOfferMutation,
  getOfferChainOptions,
  listOffersInfiniteOptions,
  rejectOfferMutation,
  withdrawOfferMutation,
} from './generated/@tanstack/react-query.gen';
import type { ListOffersData, OfferAction } from './generated/types.gen';
import { usePagedQuery } from './paging';
import { ALL_GROUPS, type QueryGroup } from './queryGroups';
import { useApiMutation } from './useApiMutation';

const OFFER_GROUPS: QueryGroup[] = ['offers', 'homes', 'inbox', 'messages'];

export function useOffers(query: ListOffersData['query']) {
  return usePagedQuery(listOffersInfiniteOptions({ query }), {});
}

export function useOfferChain(offerId: string) {
  return useQuery(getOfferChainOptions({ path: { offerId } }));
}

export function useCreateOffer() {
  return useApiMutation(createOfferMutation(), OFFER_GROUPS);
}

export function useCounterOffer() {
  return useApiMutation(counterOfferMutation(), OFFER_GROUPS);
}

export function useCloseOffer(action: Exclude<OfferAction, 'counter'>) {
  const createOptions = {
    accept: acceptOfferMutation,
    reject: rejectOfferMutation,
    withdraw: withdrawOfferMutation,
  }[action];
  return useApiMutation(
    createOptions(),
    action === 'accept' ? ALL_GROUPS : OFFER_GROUPS,
  );
}
