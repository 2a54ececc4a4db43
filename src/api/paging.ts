import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item>>,
  unknown
>;

export const MAX_PAGE_SIZE = 100;

/** Runs generated infinite query options, following each page's `nextCursor`. */
export function usePagedQuery<
  PageData extends Page<unknown>,
  Failure,
  Key extends readonly unknown[],
  Request,
>(
  // The generated options leave the result type of `select` unresolved.
  options: Omit<
    UseInfiniteQueryOptions<
      PageData,
      Failure,
      InfiniteData<PageData>,
      Key,
      string | Request
    >,
    'select'
  >,
  firstRequest: NoInfer<Request>,
) {
  return useInfiniteQuery<
    PageData,
    Failure,
    InfiniteData<PageData>,
    Key,
    string | Request
  >({
    ...options,
    initialPageParam: firstRequest,
    getNextPageParam: page => page.nextCursor,
  });
}

export function usePagedItems<Item>({ data }: PagedQuery<Item>): Item[] {
  return useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
}

/** Loads the next page as a list nears its end. After a failure, only Retry loads it. */
export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage({ cancelRefetch: query.isRefetching });
  }
}
