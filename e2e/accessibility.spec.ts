import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { DATA_SCREENS, FORMS_AND_SHEETS } from './support/screenCatalogue';
import { visitScreen, waitForContent } from './support/visitScreen';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21aa'];
// This rule is about keyboard scrolling in a browser, which does not apply on a phone.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const MAIN_SCREEN_NAMES = [
  'welcome',
  'sign-up',
  'browse',
  'filters',
  'home',
  'upgrade',
  'my-homes',
  'manage-home',
  'editor-facts',
  'editor-photos',
  'interested-buyers',
  'add-slots',
  'schedule',
  'book-viewing',
  'my-viewings',
  'feedback-form',
  'feedback-list',
  'make-offer',
  'offers-selling',
  'offer',
  'sale',
  'inbox',
  'conversation',
  'profile',
  'settings',
];
const mainScreens = Object.entries({
  ...DATA_SCREENS,
  ...FORMS_AND_SHEETS,
}).filter(([name]) => MAIN_SCREEN_NAMES.includes(name));

for (const [name, entry] of mainScreens) {
  test(`${name} has no WCAG violation in either theme`, async ({ openApp }) => {
    const page = await visitScreen(openApp, entry, newPage =>
      newPage.emulateMedia({ reducedMotion: 'reduce' }),
    );
    await waitForContent(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(
            node =>
              `${colorScheme} ${id}: ${node.failureSummary ?? ''} ${node.html}`,
          ),
        ),
      ).toEqual([]);
    }
  });
}
