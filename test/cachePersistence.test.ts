import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeBoundedCache } from '../src/api/cachePersistence';

function serializeQueries(
  entries: [operationId: string, data: unknown][],
): string {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  entries.forEach(([_id, data], index) =>
    queryClient.setQueryData([{ _id, index }], data, { updatedAt: index + 1 }),
  );
  return serializeBoundedCache({
    timestamp: 0,
    buster: '',
    clientState: dehydrate(queryClient),
  });
}

test('only the 30 most recent homes are stored', () => {
  const stored = serializeQueries(
    Array.from({ length: 40 }, (_, index) => ['getHome', `home-${index + 1}`]),
  );

  expect(stored.match(/home-\d+/g)?.at(-1)).toBe('home-11');
});

test('only the first two pages of a list are stored', () => {
  const stored = serializeQueries([
    [
      'listHomes',
      { pages: ['page-1', 'page-2', 'page-3'], pageParams: [1, 2, 3] },
    ],
  ]);

  expect(stored.match(/page-\d/g)).toEqual(['page-1', 'page-2']);
});

test('an operation without a storage allowance is not stored', () => {
  expect(serializeQueries([['listFeedback', 'private comment']])).not.toContain(
    'private comment',
  );
});
