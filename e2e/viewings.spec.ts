import { expect } from '@playwright/test';

import { bookSlot } from '../src/api/generated/sdk.gen';
import { createAccount } from './support/accounts';
import {
  confirmSheet,
  expectText,
  fillField,
  findButton,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/actions';
import { test } from './support/fixtures';
import { addSlot, createListing } from './support/listings';

async function createBooking() {
  const listing = await createListing('on_market');
  const buyer = await createAccount('Tom Hale');
  const slotId = await addSlot(listing, '10:00');
  await bookSlot({ client: buyer.client, path: { slotId }, body: {} });
  return { listing, buyer, slotId };
}

test('a buyer changes the time of a viewing', async ({ openApp }) => {
  const { listing, buyer } = await createBooking();
  await addSlot(listing, '15:00');
  const page = await openApp(buyer, '/viewings');

  await pressButton(page, 'Change time');
  await pressButton(page, 'Book 15:00');

  await expect(findButton(page, /14 Alder Road/)).toContainText('15:00');
});

test("a buyer sees the seller's reason for cancelling", async ({ openApp }) => {
  const { listing, buyer, slotId } = await createBooking();
  const ownerPage = await openApp(listing.owner, `/viewings/${slotId}`);

  await pressButton(ownerPage, 'Cancel');
  await fillField(ownerPage, 'Reason', 'The boiler has burst');
  await confirmSheet(ownerPage, 'Cancel viewing');

  await expectText(
    await openApp(buyer, `/viewings/${slotId}`),
    'The boiler has burst',
  );
});

test('a suggested time is booked when the seller accepts', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('on_market');
  const buyerPage = await openApp(
    await createAccount('Tom Hale'),
    `/homes/${homeId}/book`,
  );
  await pressButton(buyerPage, /Suggest a time/);
  await pressSheetButton(buyerPage, /^Start time/);
  await fillField(buyerPage, 'Start time', '19:15');
  await confirmSheet(buyerPage, 'Send suggestion');

  await pressButton(await openApp(owner, `/homes/${homeId}/slots`), 'Accept');

  await expect(findButton(buyerPage, '19:15 Your time')).toBeVisible();
});

test('a seller adds one time and removes it', async ({ openApp }) => {
  const { owner, homeId } = await createListing('off_market');
  const page = await openApp(owner, `/homes/${homeId}/slots`);

  await pressButton(page, 'Add viewing times');
  await openTab(page, 'One time');
  await pressButton(page, 'Add this time');
  await pressButton(page, 'Remove 18:00');

  await expectText(page, 'No viewing times yet');
});
