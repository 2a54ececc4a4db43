import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../services/deviceServices';
import { listMessagesInfiniteQueryKey } from '../generated/@tanstack/react-query.gen';
import type { Message, MessagePage } from '../generated/types.gen';
import { zMessage, zMessageAck } from '../generated/zod.gen';
import { ACTIVITY_GROUPS, invalidateGroups } from '../queryGroups';
import { createMessagesRequest } from '../threads';
import type { ChatSocket } from './connection';
import type { MessageOutbox } from './MessageOutbox';

// A burst of events refreshes the inbox once.
const INBOX_REFRESH_DELAY_MS = 150;

function addMessageToCache(queryClient: QueryClient, message: Message): void {
  const queryKey = listMessagesInfiniteQueryKey(
    createMessagesRequest(message.threadId),
  );
  const history = queryClient.getQueryData<InfiniteData<MessagePage>>(queryKey);
  const [newestPage, ...olderPages] = history?.pages ?? [];
  const lastSequence = newestPage?.items[0]?.sequence ?? 0;
  if (message.sequence <= lastSequence) {
    return;
  }
  if (history && newestPage) {
    const pages = [
      { ...newestPage, items: [message, ...newestPage.items] },
      ...olderPages,
    ];
    queryClient.setQueryData(queryKey, { ...history, pages });
  }
  // A gap means that an event was missed, and a fetch in flight would overwrite the message.
  if (
    message.sequence > lastSequence + 1 ||
    queryClient.isFetching({ queryKey }) > 0
  ) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function subscribeCacheToSocket(
  socket: ChatSocket,
  queryClient: QueryClient,
  outbox: MessageOutbox,
): Unsubscribe {
  let inboxTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleInboxRefresh() {
    clearTimeout(inboxTimer);
    inboxTimer = setTimeout(
      () => void invalidateGroups(queryClient, ['inbox', 'homes']),
      INBOX_REFRESH_DELAY_MS,
    );
  }

  function confirmMessage(message: Message) {
    addMessageToCache(queryClient, message);
    if (message.clientId !== null) {
      outbox.removeMessage(message.clientId);
    }
    scheduleInboxRefresh();
  }

  const handleMessage = (payload: unknown) =>
    confirmMessage(zMessage.parse(payload));
  const handleAck = (payload: unknown) =>
    confirmMessage(zMessageAck.parse(payload).message);
  const fetchMissedChanges = () =>
    void invalidateGroups(queryClient, ACTIVITY_GROUPS);

  socket
    .on('message.new', handleMessage)
    .on('message.ack', handleAck)
    .on('read.update', scheduleInboxRefresh)
    .on('connect', fetchMissedChanges);
  return () => {
    clearTimeout(inboxTimer);
    socket
      .off('message.new', handleMessage)
      .off('message.ack', handleAck)
      .off('read.update', scheduleInboxRefresh)
      .off('connect', fetchMissedChanges);
  };
}
