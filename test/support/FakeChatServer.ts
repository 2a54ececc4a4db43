import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type {
  ErrorCode,
  Message,
  MessageSend,
  Person,
  Thread,
} from '../../src/api/generated/types.gen';
import { zMessageSend } from '../../src/api/generated/zod.gen';
import { buildMessage, buildPerson, buildThread } from './factories';

/** Speaks the chat protocol for one thread between `account` and a home's owner. */
export class FakeChatServer {
  readonly owner = buildPerson();
  readonly thread: Thread;
  /** Newest first. */
  readonly messages: Message[] = [];
  readonly receivedSends: MessageSend[] = [];
  readCount = 0;
  /** Stores each message but tells the client nothing. */
  isDroppingAcks = false;
  refusalCode: ErrorCode | null = null;
  readonly io: Server;

  constructor(
    httpServer: HttpServer,
    private readonly account: Person,
  ) {
    this.thread = buildThread(account, this.owner);
    this.io = new Server(httpServer, {
      path: '/ws',
      transports: ['websocket'],
      serveClient: false,
    });
    this.io.on('connection', socket => {
      socket.on('message.send', (payload: unknown) =>
        this.handleSend(zMessageSend.parse(payload)),
      );
      socket.on('message.read', () => this.readCount++);
    });
  }

  storeMessage(
    body: string,
    sender = this.owner,
    clientId: string | null = null,
  ): Message {
    const message = buildMessage(sender, {
      threadId: this.thread.id,
      sequence: this.messages.length + 1,
      body,
      clientId,
    });
    this.messages.unshift(message);
    return message;
  }

  deliverMessage(body: string): void {
    this.io.emit('message.new', this.storeMessage(body));
  }

  dropConnections(): void {
    this.io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  private handleSend(send: MessageSend): void {
    const { clientId, body } = send;
    this.receivedSends.push(send);
    if (this.refusalCode) {
      this.io.emit('message.error', {
        clientId,
        code: this.refusalCode,
        message: 'Refused',
      });
      return;
    }
    const message =
      this.messages.find(stored => stored.clientId === clientId) ??
      this.storeMessage(body, this.account, clientId);
    if (!this.isDroppingAcks) {
      this.io.emit('message.ack', { clientId, message });
      this.io.emit('message.new', message);
    }
  }
}
