import {
  expect,
  test as baseTest,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import type { TestAccount } from './accounts';
import { PREVIEW_PORT } from './ports';

/** Opens the app on a new device. A null account is signed out. */
export type OpenApp = (
  account: Pick<TestAccount, 'token'> | null,
  path?: string,
  preparePage?: (page: Page) => Promise<unknown>,
) => Promise<Page>;

// The browser logs each refused or dropped request, which the tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection/;

/** Every test also fails if the app logs an error. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (account, path = '/', preparePage) => {
      const localStorage = account
        ? [{ name: 'token', value: account.token }]
        : [];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [
            { origin: `http://127.0.0.1:${PREVIEW_PORT}`, localStorage },
          ],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.message));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          consoleErrors.push(message.text());
        }
      });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
