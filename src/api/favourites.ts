import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  getHomeQueryKey,
  listFavouritesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { addFavourite, removeFavourite } from './generated/sdk.gen';
import type { Home, HomeCard, HomeCardPage } from './generated/types.gen';
import { usePagedQuery } from './paging';
import { createOperationFilter, type OperationId } from './queryGroups';
import { useApiMutation } from './useApiMutation';

const CARD_LIST_OPERATIONS: OperationId[] = [
  'listHomes',
  'listFavourites',
  'listInterestHomes',
];

/** Edits the cached copies of one home, so that no other card is refetched or rendered. */
function setCachedFavourite(
  queryClient: QueryClient,
  homeId: string,
  isFavourite: boolean,
): void {
  const updateCard = (card: HomeCard) =>
    card.id === homeId && card.cardType === 'full'
      ? { ...card, isFavourite }
      : card;
  for (const operationId of CARD_LIST_OPERATIONS) {
    queryClient.setQueriesData<InfiniteData<HomeCardPage>>(
      createOperationFilter(operationId),
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            items: page.items.map(updateCard),
          })),
        },
    );
  }
  queryClient.setQueryData<Home>(
    getHomeQueryKey({ path: { homeId } }),
    home => home && { ...home, isFavourite },
  );
}

export function useFavourites() {
  return usePagedQuery(listFavouritesInfiniteOptions(), {});
}

export function useSetFavourite() {
  const queryClient = useQueryClient();
  return useApiMutation(
    {
      mutationFn: async ({
        homeId,
        isFavourite,
      }: {
        homeId: string;
        isFavourite: boolean;
      }) => {
        await (isFavourite
          ? addFavourite({ path: { homeId } })
          : removeFavourite({ path: { homeId } }));
        setCachedFavourite(queryClient, homeId, isFavourite);
      },
    },
    ['saved'],
  );
}
