import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createHomeMutation,
  deleteHomeMutation,
  getDashboardOptions,
  getHomeOptions,
  getHomeQueryKey,
  listSellerHomesInfiniteOptions,
  setHomeStatusMutation,
  updateHomeMutation,
} from './generated/@tanstack/react-query.gen';
import type { Home, ListSellerHomesData } from './generated/types.gen';
import { usePagedQuery } from './paging';
import { ALL_GROUPS } from './queryGroups';
import { keepPreviousDataOnline } from './queryStatus';
import { useApiMutation } from './useApiMutation';

function useStoreHome() {
  const queryClient = useQueryClient();
  return (home: Home) =>
    queryClient.setQueryData(
      getHomeQueryKey({ path: { homeId: home.id } }),
      home,
    );
}

export function useHome(homeId: string) {
  return useQuery(getHomeOptions({ path: { homeId } }));
}

export function useSellerHomes(query: ListSellerHomesData['query'] = {}) {
  return usePagedQuery(
    {
      ...listSellerHomesInfiniteOptions({ query }),
      placeholderData: keepPreviousDataOnline,
    },
    {},
  );
}

export function useDashboard(homeId: string) {
  return useQuery(getDashboardOptions({ path: { homeId } }));
}

export function useCreateHome() {
  return useApiMutation(
    { ...createHomeMutation(), onSuccess: useStoreHome() },
    ['homes'],
  );
}

export function useUpdateHome() {
  return useApiMutation(
    { ...updateHomeMutation(), onSuccess: useStoreHome() },
    ALL_GROUPS,
  );
}

export function useSetHomeStatus() {
  return useApiMutation(
    { ...setHomeStatusMutation(), onSuccess: useStoreHome() },
    ALL_GROUPS,
  );
}

export function useDeleteHome() {
  return useApiMutation(deleteHomeMutation(), ['homes']);
}
