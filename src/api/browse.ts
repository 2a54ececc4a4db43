import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Search } from '../contexts/useSearch';
import {
  countHomesOptions,
  listHomesInfiniteOptions,
  listLocationsOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

const BROWSE_STALE_TIME_MS = 60_000;

export function useHomeCards(search: Search) {
  const request = { query: search };
  return usePagedQuery(
    {
      ...listHomesInfiniteOptions(request),
      staleTime: BROWSE_STALE_TIME_MS,
      refetchOnMount: 'always',
    },
    request,
  );
}

export function useHomeCounts(search: Search) {
  return useQuery({
    ...countHomesOptions({ query: search }),
    placeholderData: keepPreviousData,
  });
}

export function useLocationSuggestions(query: string) {
  return useQuery({
    ...listLocationsOptions({ query: { query } }),
    placeholderData: keepPreviousData,
  });
}
