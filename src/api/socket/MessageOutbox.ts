import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';

import type { AccountStorage } from '../../services/AccountStorage';
import { zErrorCode, zMessageError } from '../generated/zod.gen';
import type { ChatSocket } from './connection';

const ACK_TIMEOUT_MS = 10_000;
export const OUTBOX_STORAGE_KEY = 'outbox';

export const outboxSchema = z.array(
  z.object({
    clientId: z.string(),
    threadId: z.string(),
    body: z.string(),
    status: z.enum(['sending', 'failed']),
    errorCode: zErrorCode.optional(),
  }),
);

export type UnsentMessage = z.infer<typeof outboxSchema>[number];

/** Stores each message until the server confirms it. Only `retryMessage` sends one again. */
export class MessageOutbox {
  private readonly ackTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly socket: ChatSocket,
    private readonly storage: AccountStorage,
  ) {
    socket.on('disconnect', () => this.failSendingMessages());
    socket.on('message.error', payload => {
      const { clientId, code } = zMessageError.parse(payload);
      if (clientId !== null) {
        this.updateMessage(clientId, { status: 'failed', errorCode: code });
      }
    });
  }

  listMessages(): UnsentMessage[] {
    return outboxSchema.parse(
      JSON.parse(this.storage.getItem(OUTBOX_STORAGE_KEY) ?? '[]'),
    );
  }

  sendMessage(threadId: string, body: string): void {
    const message: UnsentMessage = {
      clientId: nanoid(),
      threadId,
      body,
      status: 'failed',
    };
    this.storeMessages([...this.listMessages(), message]);
    this.retryMessage(message);
  }

  retryMessage({ clientId, threadId, body }: UnsentMessage): void {
    // Socket.IO would buffer an emit while disconnected, and send it on reconnection.
    if (!this.socket.connected) {
      return;
    }
    this.updateMessage(clientId, { status: 'sending', errorCode: undefined });
    const timer = setTimeout(
      () => this.updateMessage(clientId, { status: 'failed' }),
      ACK_TIMEOUT_MS,
    );
    this.ackTimers.set(clientId, timer);
    this.socket.emit('message.send', { clientId, threadId, body });
  }

  removeMessage(clientId: string): void {
    this.clearAckTimer(clientId);
    const messages = this.listMessages();
    if (messages.some(message => message.clientId === clientId)) {
      this.storeMessages(
        messages.filter(message => message.clientId !== clientId),
      );
    }
  }

  failSendingMessages(): void {
    // An emit after a missed heartbeat is buffered although the socket reads as connected.
    this.socket.sendBuffer = [];
    for (const { clientId } of this.listMessages()) {
      this.updateMessage(clientId, { status: 'failed' });
    }
  }

  private updateMessage(
    clientId: string,
    changes: Partial<UnsentMessage>,
  ): void {
    this.clearAckTimer(clientId);
    this.storeMessages(
      this.listMessages().map(message =>
        message.clientId === clientId ? { ...message, ...changes } : message,
      ),
    );
  }

  private clearAckTimer(clientId: string): void {
    clearTimeout(this.ackTimers.get(clientId));
    this.ackTimers.delete(clientId);
  }

  private storeMessages(messages: UnsentMessage[]): void {
    void this.storage.setItem(OUTBOX_STORAGE_KEY, JSON.stringify(messages));
  }
}
