import { expect } from '@playwright/test';

import {
  createAccount,
  listDevBodies,
  readEmailedCode,
} from './support/accounts';
import {
  confirmSheet,
  expectText,
  fillField,
  findButton,
  pressButton,
  pressSheetButton,
} from './support/actions';
import { test } from './support/fixtures';
import { createListing } from './support/listings';

test('a forgotten password is replaced with an e-mailed code', async ({
  openApp,
}) => {
  const { email } = await createAccount('Tom Hale', {
    password: 'forgotten password',
  });
  const page = await openApp(null, '/reset-password');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Send my code');
  await expectText(page, 'Check your e-mail');
  await fillField(page, 'Six-digit code', await readEmailedCode(email));
  await expect(findButton(page, 'Filters')).toBeVisible();
  const secondDevice = await openApp(null, '/sign-in');

  await fillField(secondDevice, 'E-mail address', ` ${email.toUpperCase()}`);
  await fillField(secondDevice, 'Password', 'a new password');
  await pressButton(secondDevice, 'Sign in');

  await expect(findButton(secondDevice, 'Filters')).toBeVisible();
});

test('changing the password keeps this device signed in', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('Tom Hale'), '/settings');

  await pressButton(page, /^Password/);
  await fillField(page, 'New password', 'a new password');
  await confirmSheet(page, 'Save password');
  await page.reload();
  await pressButton(page, /^Notifications/);

  await expectText(page, 'Offers and sales');
});

test('a data export arrives by e-mail', async ({ openApp }) => {
  const account = await createAccount('Tom Hale');
  const page = await openApp(account, '/settings');

  await pressButton(page, /^Export your data/);
  await confirmSheet(page, 'E-mail my data');

  await expect
    .poll(() => listDevBodies('mail', { to: account.email }))
    .toContainEqual(expect.stringContaining('copy of your data'));
});

test('deleting an account withdraws its home', async ({ openApp }) => {
  const { owner, homeId } = await createListing('on_market');
  const page = await openApp(owner, '/settings');

  await pressButton(page, 'Delete your account');
  await fillField(page, 'Type DELETE to confirm', 'Delete ');
  await confirmSheet(page, 'Delete account');

  await expectText(
    await openApp(await createAccount('Tom Hale'), `/homes/${homeId}`),
    'No longer available',
  );
});

test('blocking an account closes the conversation', async ({ openApp }) => {
  const { homeId } = await createListing('on_market');
  const page = await openApp(
    await createAccount('Tom Hale'),
    `/homes/${homeId}`,
  );
  await pressButton(page, 'Message');
  await expectText(page, 'Say hello');

  await pressButton(page, 'More options');
  await pressSheetButton(page, 'Block Priya Nair');
  await confirmSheet(page, 'Block');

  await expectText(page, "You and this person can't contact each other.");
});
