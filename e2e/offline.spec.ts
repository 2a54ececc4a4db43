import { expect, type Page } from '@playwright/test';

import { bookSlot } from '../src/api/generated/sdk.gen';
import {
  createAccount,
  createSubscriber,
  setSubscriptionStatus,
} from './support/accounts';
import {
  confirmSheet,
  expectText,
  findButton,
  pickPhotos,
  pressButton,
  searchTown,
} from './support/actions';
import { test } from './support/fixtures';
import { addSlot, createListing, getDemoImagePath } from './support/listings';
import { API_URL } from './support/ports';

/** Reloads the app with no connection to the API. The preview's own files must still load. */
async function restartOffline(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await page.goto(path);
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

test('a cold start offline shows the last search', async ({ openApp }) => {
  const { town } = await createListing('on_market', {
    askingPrice: 123_456_00,
  });
  const page = await openApp(await createAccount('Tom Hale'));
  await searchTown(page, town);
  await waitUntilStored(page, String.raw`\"totalCount\":1}`);

  await restartOffline(page, '/');

  await expectText(page, '£123,456');
  await expectText(page, /^Updated \d\d:\d\d$/);
});

test('a cold start offline shows My Viewings with the address', async ({
  openApp,
}) => {
  const buyer = await createAccount('Tom Hale');
  await bookSlot({
    client: buyer.client,
    path: { slotId: await addSlot(await createListing('on_market')) },
    body: {},
  });
  const page = await openApp(buyer);
  await waitUntilStored(page, '14 Alder Road');

  await restartOffline(page, '/viewings');

  await expectText(page, '14 Alder Road');
});

test('a lapse removes off-market data from the device', async ({ openApp }) => {
  const { homeId } = await createListing('off_market', {
    description: 'A hidden staircase',
  });
  const subscriber = await createSubscriber('Tom Hale');
  const page = await openApp(subscriber, `/homes/${homeId}`);
  await waitUntilStored(page, 'A hidden staircase');

  await setSubscriptionStatus(subscriber, 'cancelled');
  await page.goto('/profile');

  await expect
    .poll(() => readDeviceStorage(page))
    .not.toContain('A hidden staircase');
});

test('signing out empties the device', async ({ openApp }) => {
  const page = await openApp(await createAccount('Tom Hale'), '/profile');
  await waitUntilStored(page, 'Tom Hale');

  await pressButton(page, 'Sign out');
  await confirmSheet(page, 'Sign out');

  await expect(findButton(page, 'Create a free account')).toBeVisible();
  expect(await readDeviceStorage(page)).toBe('{}');
});

test('retrying a photo after a lost response adds it once', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('on_market');
  const page = await openApp(owner, `/homes/${homeId}/edit/photos`);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Fetch.enable', {
    patterns: [
      { urlPattern: '*/photos', resourceType: 'XHR', requestStage: 'Response' },
    ],
  });
  devTools.on('Fetch.requestPaused', ({ requestId, request }) => {
    void (request.method === 'POST'
      ? devTools.send('Fetch.failRequest', {
          requestId,
          errorReason: 'ConnectionReset',
        })
      : devTools.send('Fetch.continueRequest', { requestId }));
  });
  await pickPhotos(page, [getDemoImagePath('kitchen-1.jpg')]);
  await expectText(page, "A photo didn't upload");
  await devTools.send('Fetch.disable');

  await pressButton(page, 'Retry');

  await expectText(page, '1 of 30');
});
