import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import type { ErrorCode } from '../../src/api/generated/types.gen';
import { buildAccount, createPage } from './factories';
import { FakeChatServer } from './FakeChatServer';

type RouteHandler = (query: URLSearchParams) => object;

/** A loopback API and chat server. A route without a handler returns 503. */
export class FakeServer {
  readonly account = buildAccount();
  private readonly httpServer = createServer(
    (request, response) => void this.handleRequest(request, response),
  );
  readonly chat = new FakeChatServer(this.httpServer, this.account);
  private readonly routes = new Map<
    string,
    { status: number; handler: RouteHandler }
  >();
  private readonly requests: { route: string; body: string }[] = [];

  constructor() {
    this.setHandler('GET /me', () => this.account);
    this.setHandler('GET /homes', () => createPage([]));
    this.setHandler(
      `GET /threads/${this.chat.thread.id}`,
      () => this.chat.thread,
    );
    this.setHandler(`GET /threads/${this.chat.thread.id}/messages`, () =>
      createPage(this.chat.messages),
    );
  }

  get url(): string {
    return `http://127.0.0.1:${z.object({ port: z.number() }).parse(this.httpServer.address()).port}`;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await this.chat.io.close();
  }

  /** `route` is a method and a path, such as "GET /me". */
  setHandler(route: string, handler: RouteHandler): void {
    this.routes.set(route, { status: 200, handler });
  }

  setError(route: string, status: number, code: ErrorCode): void {
    this.routes.set(route, {
      status,
      handler: () => ({ code, message: code }),
    });
  }

  listRequestBodies(route: string): unknown[] {
    return this.requests
      .filter(request => request.route === route)
      .map(({ body }): unknown => JSON.parse(body || 'null'));
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const route = `${request.method ?? ''} ${url.pathname}`;
    this.requests.push({
      route,
      body: request.method === 'GET' ? '' : await text(request),
    });
    const match = this.routes.get(route);
    response.writeHead(match?.status ?? 503, {
      'Content-Type': 'application/json',
      Connection: 'close',
    });
    response.end(JSON.stringify(match?.handler(url.searchParams)));
  }
}
