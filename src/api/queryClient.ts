import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError } from './errors';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (isAccessError(error)) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      queries: { retry: false, gcTime: CACHE_LIFETIME_MS },
      // The default mode would hold an offline write and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
