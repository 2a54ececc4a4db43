import type { Page } from '@playwright/test';
import { z } from 'zod';

import { findText } from './actions';

const OPENING_TIMEOUT_MS = 20_000;
const SCROLL_TIMEOUT_MS = 240_000;

/** Navigates inside the running app, and returns the milliseconds until the new screen has content. */
export async function measureOpening(
  page: Page,
  path: string,
): Promise<number> {
  const start = await page.evaluate(nextPath => {
    const snapshot = { text: document.body.innerText, time: performance.now() };
    history.pushState(null, '', nextPath);
    dispatchEvent(new PopStateEvent('popstate'));
    return snapshot;
  }, path);
  const duration = await page.waitForFunction(
    ({ text, time }) =>
      document.body.innerText !== text &&
      !document.querySelector('[aria-label="Loading"]') &&
      performance.now() - time,
    start,
    { timeout: OPENING_TIMEOUT_MS },
  );
  return z.number().parse(await duration.jsonValue());
}

/** Returns the milliseconds of main-thread work that `action` causes. */
export async function measureWork(
  page: Page,
  action: () => Promise<unknown>,
): Promise<number> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Performance.enable');
  await action();
  const { metrics } = await devTools.send('Performance.getMetrics');
  await devTools.detach();
  return (
    z
      .number()
      .parse(metrics.find(({ name }) => name === 'TaskDuration')?.value) * 1000
  );
}

/** Scrolls the visible list through every page, until `lastText` is rendered. */
export async function scrollUntilText(
  page: Page,
  lastText: string,
): Promise<void> {
  const deadline = Date.now() + SCROLL_TIMEOUT_MS;
  while ((await findText(page, lastText).count()) === 0) {
    if (Date.now() > deadline) {
      throw new Error(
        `lastText "${lastText}" was not rendered within ${SCROLL_TIMEOUT_MS} ms`,
      );
    }
    await page.evaluate(async () => {
      for (const element of document.querySelectorAll('div')) {
        if (
          element.scrollHeight > element.clientHeight + 100 &&
          element.checkVisibility()
        ) {
          element.scrollTop += 2 * element.clientHeight;
        }
      }
      await new Promise(requestAnimationFrame);
    });
  }
}

export function getMedian(values: number[]): number {
  return z
    .number()
    .parse(
      [...values].sort((first, second) => first - second)[
        Math.floor(values.length / 2)
      ],
    );
}
