import { io, type Socket } from 'socket.io-client';

import type { MessageRead, MessageSend } from '../generated/types.gen';

type ServerEvent =
  | 'message.new'
  | 'message.ack'
  | 'message.error'
  | 'read.update'
  | 'notification.new';

interface ClientEvents {
  'message.send': (payload: MessageSend) => void;
  'message.read': (payload: MessageRead) => void;
}

/** Payloads are `unknown` until their generated schema has parsed them. */
export type ChatSocket = Socket<
  Record<ServerEvent, (payload: unknown) => void>,
  ClientEvents
>;

export const MAX_RECONNECT_DELAY_MS = 15_000;

export function createSocket(apiUrl: string, token: string): ChatSocket {
  return io(apiUrl, {
    path: '/ws',
    query: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}
