import type { UseQueryResult } from '@tanstack/react-query';

export type QueryStatus = Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'isFetching' | 'isRefetchError' | 'dataUpdatedAt'
> & { refetch: () => Promise<unknown> };

/** Treats queries that load together as one, so that Retry and pull to refresh cover them all. */
export function combineQueries(...queries: QueryStatus[]): QueryStatus {
  return {
    error: queries.find(query => query.error)?.error ?? null,
    isFetching: queries.some(query => query.isFetching),
    isRefetchError: queries.some(query => query.isRefetchError),
    dataUpdatedAt: Math.min(...queries.map(query => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
