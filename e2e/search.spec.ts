import { createAccount } from './support/accounts';
import {
  confirmSheet,
  expectText,
  openTab,
  pressButton,
  searchTown,
} from './support/actions';
import { test } from './support/fixtures';
import { createListing, createTownName } from './support/listings';
import { visitScreen, waitForContent } from './support/visitScreen';

test("a saved search's alert opens the new listing", async ({ openApp }) => {
  const town = createTownName();
  const page = await openApp(await createAccount('Tom Hale'));
  await searchTown(page, town);
  await pressButton(page, 'Filters');
  await confirmSheet(page, 'Save search');

  await createListing('on_market', { town, description: 'Just listed' });
  await pressButton(page, 'Notification: New match');

  await expectText(page, 'Just listed');
});

test('two saved homes are compared side by side', async ({ openApp }) => {
  const { town } = await createListing('on_market', {
    askingPrice: 300_000_00,
    floorAreaSqFt: 1000,
  });
  await createListing('on_market', {
    town,
    askingPrice: 400_000_00,
    floorAreaSqFt: 800,
  });
  const page = await openApp(await createAccount('Tom Hale'));
  await searchTown(page, town);
  await expectText(page, '2 homes');
  await pressButton(page, 'Save home');
  await pressButton(page, 'Save home');
  await openTab(page, 'Profile');

  await pressButton(page, /^Saved and following 2 saved/);
  await pressButton(page, 'Compare');
  await pressButton(page, 'Compare with this one');

  await expectText(page, '£300');
  await expectText(page, '£500');
});

test('the gallery steps through the photos', async ({ openApp }) => {
  const page = await visitScreen(openApp, {
    login: 'Buyer',
    path: '/homes/{onMarketHome}',
    buttons: [/^Open gallery/],
  });

  await pressButton(page, 'Next photo');

  await expectText(page, '2 of 7');
});

test('swiping a photo shows the next one without opening the gallery', async ({
  openApp,
}) => {
  const page = await visitScreen(openApp, {
    login: 'Buyer',
    path: '/homes/{onMarketHome}',
  });
  await waitForContent(page);

  await page.mouse.move(340, 170);
  await page.mouse.down();
  await page.mouse.move(60, 170, { steps: 15 });
  await page.mouse.up();

  await expectText(page, '2 / 7');
});
