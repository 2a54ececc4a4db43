import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError } from './errors';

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
      // Evicting a query from memory would also remove it from the offline cache.
      queries: { retry: false, gcTime: Infinity },
      // The default mode would hold an offline write and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
