import { expect, type Page } from '@playwright/test';

import {
  createAccount,
  createEmailAddress,
  createSubscriber,
  readEmailedCode,
} from './support/accounts';
import {
  chooseOption,
  confirmSheet,
  expectText,
  fillField,
  findButton,
  openTab,
  pickPhotos,
  pressButton,
  pressSheetButton,
  searchTown,
} from './support/actions';
import { test } from './support/fixtures';
import {
  addAgent,
  addOffer,
  addSlot,
  createListing,
  createPortfolio,
  createTownName,
  getDemoImagePath,
} from './support/listings';

async function signUp(page: Page, displayName: string): Promise<void> {
  const email = createEmailAddress();
  await pressButton(page, 'Create a free account');
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send my code');
  await expectText(page, 'Check your e-mail');
  await fillField(page, 'Six-digit code', await readEmailedCode(email));
}

async function createDraftWithPhotos(page: Page, town: string): Promise<void> {
  await openTab(page, 'My Homes');
  await pressButton(page, '+ New home');
  await fillField(page, 'First line of address', '14 Alder Road');
  await fillField(page, 'Town or city', town);
  await fillField(page, 'Postcode', 'ba23qp');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Terraced');
  await pressButton(page, 'More bedrooms');
  await pressButton(page, 'Continue');
  await pickPhotos(
    page,
    ['exterior-terraced-1.jpg', 'floor-plan-1.png'].map(getDemoImagePath),
  );
  await expectText(page, '2 of 30');
}

test('an owner without a subscription lists for sale with photos, a floor plan and a document', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('Priya Nair'));
  await createDraftWithPhotos(page, createTownName());
  await pressButton(page, 'Edit photo 2');
  await page.getByRole('switch', { name: 'This is a floor plan' }).click();
  await confirmSheet(page, 'Done');
  await pressButton(page, 'Continue');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Title plan/),
  ]);
  await fileChooser.setFiles({
    name: '図面.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7\n%%EOF'),
  });
  await confirmSheet(page, 'Upload');
  await pressButton(page, 'Continue');
  await fillField(page, 'Asking price', '425k');
  await pressButton(page, 'List your home');
  await pressSheetButton(page, /^Put on the market/);
  await confirmSheet(page, 'Put on the market');

  await expectText(page, /^£425,000 · Listed/);
  await expectText(page, '1 stored · 0 shared with viewers');
  await pressButton(page, 'Preview');
  await expect(findButton(page, 'Open the floor plan')).toBeVisible();
});

test('an owner goes from sign-up through off market to sold', async ({
  openApp,
}) => {
  const town = createTownName();
  const owner = await openApp(null);
  const buyer = await openApp(null);

  await test.step('the owner lists off market', async () => {
    await signUp(owner, 'Priya Nair');
    await createDraftWithPhotos(owner, town);
    await pressButton(owner, 'Continue');
    await pressButton(owner, 'Continue');
    await pressButton(owner, 'List your home');
    await pressSheetButton(owner, /^List off market/);
    await confirmSheet(owner, 'List off market');
  });

  await test.step('the buyer upgrades and registers interest', async () => {
    await signUp(buyer, 'Tom Hale');
    await searchTown(buyer, town);
    await pressButton(buyer, `Upgrade to see this home in ${town}`);
    await pressButton(buyer, 'Upgrade for £39.99 a year');
    await pressButton(buyer, 'Register interest');
    await chooseOption(buyer, 'Cash buyer');
    await confirmSheet(buyer, 'Not now');
    await expectText(owner, '1 buyer');
  });

  await test.step('the owner goes on market and adds viewing times', async () => {
    await pressButton(owner, 'Put on the market');
    await fillField(owner, 'Asking price', '425000');
    await confirmSheet(owner, 'Put on the market');
    await expectText(buyer, 'A home you follow is now for sale.');
    await pressButton(owner, /^Add viewing times/);
    await pressButton(owner, 'Add 24 times');
    await expectText(owner, 'Minimum notice');
  });

  await test.step('the buyer books a viewing and makes an offer', async () => {
    await pressButton(buyer, 'Book viewing');
    await pressButton(buyer, 'Book 10:45');
    await expectText(buyer, `${town} BA2 3QP · Priya Nair`);
    await expect(findButton(owner, /^Tom Hale/)).toContainText('Cash buyer');
    await pressButton(buyer, 'Go back');
    await pressButton(buyer, 'Make offer');
    await fillField(buyer, 'Amount', '420,000');
    await confirmSheet(buyer, 'Offer £420,000');
  });

  await test.step('the owner accepts and marks the home sold', async () => {
    await pressButton(owner, 'Go back');
    await pressButton(owner, /^An offer is waiting for you/);
    await pressButton(owner, /^Tom Hale/);
    await pressButton(owner, 'Accept £420,000');
    await confirmSheet(owner, 'Accept offer');
    await pressButton(owner, 'View the sale');
    await pressButton(buyer, 'View the sale');
    await buyer.getByRole('checkbox', { name: /^Survey/ }).click();
    await expect(
      owner.getByRole('checkbox', { name: /^Survey/ }),
    ).toBeChecked();
    await pressButton(owner, 'Mark as sold');
    await confirmSheet(owner, 'Mark as sold');
  });

  await expectText(buyer, 'Completed');
});

test('a subscriber books six viewings in a day and negotiates', async ({
  openApp,
}) => {
  const subscriber = await createSubscriber('Tom Hale');
  const owner = await createAccount('Priya Nair');
  const page = await openApp(subscriber);
  for (const startTime of [
    '15:00',
    '14:00',
    '13:00',
    '11:00',
    '09:45',
    '09:00',
  ]) {
    const listing = await createListing('on_market', {}, owner);
    await addSlot(listing, startTime);
    await page.goto(`/homes/${listing.homeId}`);
    await pressButton(page, 'Book viewing');
    await pressButton(page, `Book ${startTime}`);
    await expectText(page, 'My Viewings');
  }
  await expectText(page, '6 viewings');
  await expectText(page, 'Only 15 minutes until the next one');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Make offer');
  await fillField(page, 'Amount', '260k');
  await confirmSheet(page, 'Offer £260,000');
  const ownerPage = await openApp(owner, '/offers');
  await pressButton(ownerPage, /^Tom Hale/);
  await pressButton(ownerPage, 'Counter');
  await fillField(ownerPage, 'Amount', '270k');
  await confirmSheet(ownerPage, 'Counter £270,000');
  await pressButton(page, 'Accept £270,000');
  await confirmSheet(page, 'Accept offer');

  await expectText(ownerPage, 'Accepted');
});

test('an agent with 40 homes sees the urgent one first and can search the rest', async ({
  openApp,
}) => {
  const agent = await createAccount('Jo Barnes', { isAgent: true });
  const urgentListing = await createListing('on_market', {
    addressLine: 'Well Cottage',
  });
  await addAgent(urgentListing, agent);
  await createPortfolio(agent, 39);
  await addOffer(urgentListing, await createAccount('Tom Hale'));
  const page = await openApp(agent, '/my-homes');
  const homeCards = page.getByRole('button', { name: /^Manage / });

  await expect(homeCards.first()).toHaveAccessibleName(
    'Manage Well Cottage, For sale',
  );
  await page
    .getByRole('textbox', { name: 'Search your homes' })
    .fill('27 quay');

  await expect(homeCards).toHaveCount(1);
  await expect(homeCards).toHaveAccessibleName(
    'Manage 27 Quay Street, For sale',
  );
});
