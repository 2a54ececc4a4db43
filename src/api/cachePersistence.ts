import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { version } from '../../package.json';
import type { AccountStorage } from '../services/AccountStorage';
import { createOperationFilter, type OperationId } from './queryGroups';

const MAX_STORED_PAGE_COUNT = 2;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** How many of each operation's most recent results are stored for offline use. */
const STORED_RESULT_COUNTS = {
  getAccount: 1,
  getAccountCounts: 1,
  listHomes: 3,
  countHomes: 3,
  getHome: 30,
  getDashboard: 5,
  listSellerHomes: 2,
  listFavourites: 1,
  listBuyerViewings: 3,
  listSellerViewings: 1,
  listViewingRequests: 1,
  getViewing: 10,
  listOffers: 2,
  listNotifications: 1,
  listThreads: 4,
  getThread: 15,
  listMessages: 15,
} satisfies Partial<Record<OperationId, number>>;

const pagedDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function trimPages(data: unknown): unknown {
  const paged = pagedDataSchema.safeParse(data).data;
  if (!paged) {
    return data;
  }
  return {
    pages: paged.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: paged.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

export function serializeBoundedCache(cache: PersistedClient): string {
  const queries = Object.entries(STORED_RESULT_COUNTS).flatMap(
    ([operationId, count]) =>
      cache.clientState.queries
        .filter(query =>
          partialMatchKey(
            query.queryKey,
            createOperationFilter(operationId).queryKey,
          ),
        )
        .sort(
          (first, second) =>
            second.state.dataUpdatedAt - first.state.dataUpdatedAt,
        )
        .slice(0, count)
        .map(query => ({
          ...query,
          // A serialised request error would hold the request's token.
          state: {
            ...query.state,
            status: 'success',
            error: null,
            fetchFailureReason: null,
            data: trimPages(query.state.data),
          },
        })),
  );
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(storage: AccountStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: serializeBoundedCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) => query.state.data !== undefined,
    },
  };
}
