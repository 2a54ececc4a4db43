import type { Page } from '@playwright/test';
import { z } from 'zod';

import { findText } from './actions';

/** Navigates inside the running app, and returns the milliseconds until the new screen has content. */
export function measureOpening(page: Page, path: string): Promise<number> {
  return page.evaluate(async nextPath => {
    const previousText = document.body.innerText;
    const startTime = performance.now();
    history.pushState(null, '', nextPath);
    dispatchEvent(new PopStateEvent('popstate'));
    do {
      await new Promise(requestAnimationFrame);
    } while (
      document.body.innerText === previousText ||
      document.querySelector('[aria-label="Loading"]')
    );
    return performance.now() - startTime;
  }, path);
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
  while ((await findText(page, lastText).count()) === 0) {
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
