import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { API_URL } from './support/ports';
import { DATA_SCREENS, FORMS_AND_SHEETS } from './support/screenCatalogue';
import { visitScreen, waitForContent } from './support/visitScreen';

const OUTPUT_DIRECTORY = 'build/screenshots';
const TRANSITION_DURATION_MS = 500;
const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

type ScreenState = 'filled' | 'empty' | 'loading' | 'failed' | 'offline';

/** Intercepts every API request but the account's, without which no screen opens. */
async function interceptRequests(
  page: Page,
  state: ScreenState,
): Promise<void> {
  const isDataRequest = (url: URL) =>
    url.origin === API_URL && url.pathname !== '/me';
  if (state === 'loading') {
    await page.route(isDataRequest, () => undefined);
  }
  if (state === 'failed') {
    await page.route(isDataRequest, route =>
      route.fulfill({
        status: 503,
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
  }
}

async function captureVariants(page: Page, fileStem: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { insets, ...viewport } of DEVICES) {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${fileStem}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
}

for (const [name, entry] of Object.entries({
  ...DATA_SCREENS,
  ...FORMS_AND_SHEETS,
})) {
  const states: ScreenState[] = ['filled', 'offline'];
  if (entry.empty) {
    states.push('empty');
  }
  if (name in DATA_SCREENS) {
    states.push('loading', 'failed');
  }
  for (const state of states) {
    test(`${name}.${state}`, async ({ openApp }) => {
      const page = await visitScreen(
        openApp,
        { ...entry, ...(state === 'empty' && entry.empty) },
        newPage => interceptRequests(newPage, state),
      );
      if (state !== 'loading') {
        await waitForContent(page);
      }
      await page.context().setOffline(state === 'offline');
      await captureVariants(page, `${name}.${state}`);
    });
  }
}
