import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
} from 'react';

import { invalidateGroups } from '../api/queryGroups';
import { subscribeCacheToSocket } from '../api/socket/cacheUpdates';
import {
  createSocket,
  MAX_RECONNECT_DELAY_MS,
  type ChatSocket,
} from '../api/socket/connection';
import { MessageOutbox } from '../api/socket/MessageOutbox';
import { useConnectivity } from './ConnectivityContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

interface Chat {
  socket: ChatSocket;
  outbox: MessageOutbox;
}

const ChatContext = createContext<Chat | null>(null);

function useSocketConnection(socket: ChatSocket): void {
  const { queryClient } = useSession();
  const isOffline = useConnectivity() === 'offline';

  useEffect(() => {
    if (isOffline) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO reconnects by itself, except after the server refuses it. If the cause is a
    // revoked session, the HTTP request gets the 401 that signs the user out.
    function handleRefusal() {
      if (!socket.active) {
        void invalidateGroups(queryClient, ['account']);
        retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
      }
    }

    socket
      .on('connect_error', handleRefusal)
      .on('disconnect', handleRefusal)
      .connect();
    return () => {
      clearTimeout(retryTimer);
      socket
        .off('connect_error', handleRefusal)
        .off('disconnect', handleRefusal)
        .disconnect();
    };
  }, [isOffline, queryClient, socket]);
}

export function ChatProvider({
  token,
  children,
}: PropsWithChildren<{ token: string }>) {
  const { apiUrl } = useServices();
  const { queryClient, accountStorage } = useSession();
  const chat = useMemo(() => {
    const socket = createSocket(apiUrl, token);
    return { socket, outbox: new MessageOutbox(socket, accountStorage) };
  }, [accountStorage, apiUrl, token]);

  useEffect(() => {
    // A message that was sending when the app closed can no longer be acknowledged.
    chat.outbox.failSendingMessages();
    return subscribeCacheToSocket(chat.socket, queryClient, chat.outbox);
  }, [chat, queryClient]);
  useSocketConnection(chat.socket);

  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  return useRequiredContext(ChatContext, 'ChatProvider');
}
