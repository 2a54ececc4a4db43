import { useQuery } from '@tanstack/react-query';

import {
  getThreadOptions,
  listMessagesInfiniteOptions,
  listThreadsInfiniteOptions,
  openThreadMutation,
} from './generated/@tanstack/react-query.gen';
import type { ThreadFilter } from './generated/types.gen';
import { usePagedQuery } from './paging';
import { keepPreviousDataOnline } from './queryStatus';
import { useApiMutation } from './useApiMutation';

const MESSAGE_PAGE_SIZE = 50;

export function createMessagesRequest(threadId: string) {
  return { path: { threadId }, query: { limit: MESSAGE_PAGE_SIZE } };
}

export function useThreads(filter: ThreadFilter) {
  return usePagedQuery(
    {
      ...listThreadsInfiniteOptions({ query: { filter } }),
      placeholderData: keepPreviousDataOnline,
    },
    {},
  );
}

export function useThread(threadId: string) {
  return useQuery(getThreadOptions({ path: { threadId } }));
}

/** Pages and their messages are newest first. */
export function useMessages(threadId: string) {
  const request = createMessagesRequest(threadId);
  return usePagedQuery(listMessagesInfiniteOptions(request), request);
}

export function useOpenThread() {
  return useApiMutation(openThreadMutation(), ['inbox']);
}
