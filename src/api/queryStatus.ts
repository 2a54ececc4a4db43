import { onlineManager, type UseQueryResult } from '@tanstack/react-query';

export type QueryStatus = Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'isFetching' | 'dataUpdatedAt'
> & { refetch: () => Promise<unknown> };

/** Treats queries that load together as one, so that Retry and pull to refresh cover them all. */
export function combineQueries(...queries: QueryStatus[]): QueryStatus {
  return {
    error: queries.find(query => query.error)?.error ?? null,
    isFetching: queries.some(query => query.isFetching),
    dataUpdatedAt: queries[0]?.dataUpdatedAt ?? 0,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/** Offline, the previous filter's rows would stay on screen as if they were the new filter's. */
export function keepPreviousDataOnline<Data>(
  previousData: Data | undefined,
): Data | undefined {
  return onlineManager.isOnline() ? previousData : undefined;
}
