import type { z } from 'zod';

import { zBrowseSort, zSearchFilters } from '../api/generated/zod.gen';
import { useStoredState } from './useStoredState';

const searchSchema = zSearchFilters.extend({ sort: zBrowseSort.optional() });
const EMPTY_SEARCH: Search = {};

export type Search = z.infer<typeof searchSchema>;

/** The filters and sort order that Browse shows. */
export function useSearch() {
  const [search = EMPTY_SEARCH, setSearch] = useStoredState(
    'search',
    searchSchema,
  );
  return [search, setSearch] as const;
}
