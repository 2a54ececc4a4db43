import { expect, type Page } from '@playwright/test';
import { z } from 'zod';

import { signInToDemoAccount } from './accounts';
import { findButton, openTab } from './actions';
import { loadDemoIds } from './demoIds';
import type { OpenApp } from './fixtures';
import type { ScreenVisit } from './screenCatalogue';

let demoIds: Promise<Record<string, string>> | undefined;

export async function resolveDemoPath(template: string): Promise<string> {
  demoIds ??= loadDemoIds();
  const ids = await demoIds;
  return template.replace(/{(\w+)}/g, (_match, name: string) =>
    z.string().parse(ids[name]),
  );
}

export async function visitScreen(
  openApp: OpenApp,
  visit: ScreenVisit,
  preparePage?: (page: Page) => Promise<unknown>,
): Promise<Page> {
  const path = await resolveDemoPath(visit.path);
  const page = await openApp(
    visit.login === null ? null : await signInToDemoAccount(visit.login),
    path,
    preparePage,
  );
  await expect(
    page.getByRole('button').or(page.getByRole('tab')).first(),
  ).toBeVisible();
  if (visit.tab) {
    await openTab(page, visit.tab);
  }
  for (const name of visit.buttons ?? []) {
    await findButton(page, name)
      .or(page.getByRole('radio', { name, exact: true }))
      .click();
  }
  return page;
}

export async function waitForContent(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle');
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
}
