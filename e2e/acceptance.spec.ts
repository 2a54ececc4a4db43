import { expect } from '@playwright/test';

import {
  acceptOffer,
  registerInterest,
  rejectOffer,
  setPushToken,
  updateHome,
} from '../src/api/generated/sdk.gen';
import {
  createAccount,
  createSubscriber,
  listDevBodies,
} from './support/accounts';
import {
  chooseOption,
  confirmSheet,
  expectText,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  searchTown,
} from './support/actions';
import { test } from './support/fixtures';
import {
  addCompletedViewing,
  addOffer,
  addPhoto,
  addSlot,
  createListing,
} from './support/listings';
import { waitForContent } from './support/visitScreen';

test('1. a new account sees the empty prompt in My Homes', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('Alex Morgan'));

  await openTab(page, 'My Homes');

  await expectText(page, "Add your home — even if you're not moving yet.");
  await expect(findButton(page, '+ New home')).toBeVisible();
});

test('2. an off-market home is blurred for a non-subscriber and opens Upgrade', async ({
  openApp,
}) => {
  const listing = await createListing('off_market');
  await addPhoto(listing);
  const page = await openApp(await createAccount('Tom Hale'));

  await searchTown(page, listing.town);
  await expectText(page, '1 home');
  const card = findButton(page, `Upgrade to see this home in ${listing.town}`);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 24);
  await card.click();

  await expectText(
    page,
    `1 home in ${listing.town} isn't for sale yet. See it first.`,
  );
});

test('3. registering interest twice lists the buyer once', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('off_market');
  const buyerPage = await openApp(
    await createSubscriber('Tom Hale'),
    `/homes/${homeId}`,
  );

  await pressButton(buyerPage, 'Register interest');
  await confirmSheet(buyerPage, 'Not now');
  await pressButton(buyerPage, 'Interest registered');
  await confirmSheet(buyerPage, 'Save note');

  const ownerPage = await openApp(owner, `/homes/${homeId}/interests`);
  await expect(ownerPage.getByText('Tom Hale', { exact: true })).toHaveCount(1);
});

test('4. going on market keeps the interest and sends the buyer a push', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('off_market');
  const buyer = await createSubscriber('Tom Hale');
  await registerInterest({ client: buyer.client, path: { homeId }, body: {} });
  await setPushToken({ client: buyer.client, body: { pushToken: buyer.id } });
  const page = await openApp(owner, `/homes/${homeId}/interests`);

  await pressButton(page, 'Put on the market');
  await confirmSheet(page, 'Put on the market');
  await page.reload();

  await expectText(page, 'Tom Hale');
  await expect
    .poll(() => listDevBodies('pushes', { token: buyer.id }))
    .toEqual(['A home you follow is now for sale.']);
});

test('5. one of two simultaneous bookings succeeds', async ({ openApp }) => {
  const listing = await createListing('on_market');
  await addSlot(listing, '10:00');
  const buyers = [
    await createAccount('Tom Hale'),
    await createAccount('Mei Lin'),
  ];
  const pages = await Promise.all(
    buyers.map(buyer => openApp(buyer, `/homes/${listing.homeId}/book`)),
  );
  await Promise.all(pages.map(waitForContent));

  await Promise.all(pages.map(page => pressButton(page, 'Book 10:00')));

  const outcomes = await Promise.all(
    pages.map(page =>
      findText(page, /^(My Viewings|Slot just taken\.)$/).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['My Viewings', 'Slot just taken.']);
});

test('6. feedback reaches the owner and no third account', async ({
  openApp,
}) => {
  const listing = await createListing('on_market');
  const buyer = await createAccount('Tom Hale');
  const formPath = `/viewings/${await addCompletedViewing(listing, buyer)}/feedback`;
  const listPath = `/homes/${listing.homeId}/feedback`;
  const buyerPage = await openApp(buyer, formPath);

  await chooseOption(buyerPage, /^4 stars/);
  await chooseOption(buyerPage, 'Too high');
  await pressButton(buyerPage, 'Send feedback');
  await expectText(buyerPage, 'Thanks for your feedback');

  const ownerPage = await openApp(listing.owner, listPath);
  await expectText(ownerPage, '4.0');
  await expectText(ownerPage, '1 of 1 found the price too high');
  const thirdAccount = await createAccount('Mei Lin');
  for (const path of [listPath, formPath]) {
    await expectText(await openApp(thirdAccount, path), 'No longer available');
  }
});

test('7. after a counter-offer only the buyer can accept', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('on_market');
  const buyerPage = await openApp(
    await createAccount('Tom Hale'),
    `/homes/${homeId}`,
  );
  await pressButton(buyerPage, 'Make offer');
  await fillField(buyerPage, 'Amount', '250000');
  await confirmSheet(buyerPage, 'Offer £250,000');
  const ownerPage = await openApp(owner, `/homes/${homeId}/offers`);

  await pressButton(ownerPage, /^Tom Hale/);
  await pressButton(ownerPage, 'Counter');
  await fillField(ownerPage, 'Amount', '265k');
  await confirmSheet(ownerPage, 'Counter £265,000');

  await expectText(ownerPage, 'Countered');
  await expect(findButton(ownerPage, /^Accept/)).toBeHidden();
  await expect(findButton(buyerPage, 'Accept £265,000')).toBeVisible();
});

test('8. accepting an offer puts the home under offer and rejects the other', async ({
  openApp,
}) => {
  const listing = await createListing('on_market');
  await addOffer(listing, await createAccount('Tom Hale'), 250_000_00);
  await addOffer(listing, await createAccount('Mei Lin'), 240_000_00);
  const page = await openApp(listing.owner, `/homes/${listing.homeId}/offers`);

  await pressButton(page, /^Tom Hale/);
  await pressButton(page, 'Accept £250,000');
  await confirmSheet(page, 'Accept offer');
  await pressButton(page, 'Go back');

  await expectText(page, 'Under offer');
  await expect(findButton(page, /^Mei Lin/)).toContainText('Rejected');
});

test('9. a pull-out mark shows on the profile and returns the home to the market', async ({
  openApp,
}) => {
  const listing = await createListing('on_market');
  const offerId = await addOffer(listing, await createAccount('Tom Hale'));
  await acceptOffer({ client: listing.owner.client, path: { offerId } });
  const page = await openApp(listing.owner, `/offers/${offerId}`);

  await pressButton(page, 'View the sale');
  await pressButton(page, 'Mark the buyer as pulled out');
  await confirmSheet(page, 'Add the mark');

  await expectText(page, '£275,000 · For sale');
  await pressButton(page, /^Tom Hale/);
  await expectText(page, '1 mark');
});

test('10. an agent has seller rights until the owner revokes them', async ({
  openApp,
}) => {
  const listing = await createListing('on_market');
  const agent = await createAccount('Jo Barnes', { isAgent: true });
  const ownerPage = await openApp(
    listing.owner,
    `/homes/${listing.homeId}/agent`,
  );
  await fillField(ownerPage, "Agent's e-mail address", agent.email);
  await pressButton(ownerPage, 'Invite agent');
  await expectText(ownerPage, 'Awaiting reply');
  const agentPage = await openApp(agent, '/my-homes');
  await pressButton(agentPage, 'Accept');
  await confirmSheet(agentPage, 'Accept');

  await pressButton(agentPage, /^Manage 14 Alder Road/);
  await pressButton(agentPage, 'Edit');
  await pressButton(agentPage, /^Price and timing/);
  await fillField(agentPage, 'Asking price', '260000');
  await pressButton(agentPage, 'Save changes');
  await expectText(agentPage, '£260,000');
  await agentPage.goto(
    `/offers/${await addOffer(listing, await createAccount('Tom Hale'))}`,
  );
  await pressButton(agentPage, 'Reject');
  await confirmSheet(agentPage, 'Reject offer');
  await expectText(agentPage, 'Rejected');

  const offerId = await addOffer(listing, await createAccount('Mei Lin'));
  await pressButton(ownerPage, 'Revoke');
  await confirmSheet(ownerPage, 'Revoke');

  const { client } = agent;
  await expect(
    updateHome({
      client,
      path: { homeId: listing.homeId },
      body: { askingPrice: 200_000_00 },
    }),
  ).rejects.toMatchObject({ status: 403 });
  await expect(
    rejectOffer({ client, path: { offerId } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('11. a message sent offline fails, and Retry delivers it', async ({
  openApp,
}) => {
  const { owner, homeId } = await createListing('on_market');
  const page = await openApp(
    await createAccount('Tom Hale'),
    `/homes/${homeId}`,
  );
  await pressButton(page, 'Message');
  await fillField(page, 'Message', 'Is there parking?');

  await page.context().setOffline(true);
  await expectText(page, "You're offline.");
  await pressButton(page, 'Send');
  await expectText(page, 'Not sent');
  await page.context().setOffline(false);
  await expectText(page, 'Back online');
  await pressButton(page, 'Retry');

  await expectText(page, 'Sent');
  await expectText(await openApp(owner, '/inbox'), 'Is there parking?');
});

test('12. a 31st photo is refused', async ({ openApp }) => {
  const listing = await createListing('on_market');
  for (let photoCount = 0; photoCount < 30; photoCount++) {
    await addPhoto(listing);
  }
  const page = await openApp(
    listing.owner,
    `/homes/${listing.homeId}/edit/photos`,
  );

  await pressButton(page, 'Add photos');

  await expectText(page, 'Maximum 30 photos');
});
