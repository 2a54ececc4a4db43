import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDateFromToday } from '../src/utils/dates';
import {
  device,
  launchApp,
  pressButton,
  restartApp,
  serveHome,
  server,
} from './support/appHarness';
import { buildActiveSubscription } from './support/factories';

beforeEach(() => {
  server.setHandler(
    'POST /subscription/verify',
    () => (server.account.subscription = buildActiveSubscription()),
  );
});

test('a purchase leads to the home that was tapped', async () => {
  const home = serveHome({ status: 'off_market' });
  launchApp(`upgrade?homeId=${home.id}`);

  await pressButton('Upgrade for £39.99 a year');

  expect(await screen.findByText('Not for sale yet')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for approval'],
  ['abandoned', 'Purchase cancelled'],
  ['failure', "The purchase didn't go through"],
] as const)(
  'the purchase outcome %s shows "%s"',
  async (outcome, expectedText) => {
    device.services.billing.outcome = outcome;
    launchApp('upgrade');

    await pressButton('Upgrade for £39.99 a year');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a second tap during a purchase starts no other', async () => {
  const purchaseSpy = jest.spyOn(device.services.billing, 'purchase');
  launchApp('upgrade');
  const button = await screen.findByRole('button', {
    name: 'Upgrade for £39.99 a year',
  });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('You have Fanlight Plus');
  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

test('Restore without a purchase says so', async () => {
  launchApp('upgrade');

  await pressButton('Restore');

  expect(
    await screen.findByText('We found no active purchase to restore.'),
  ).toBeOnTheScreen();
});

test('a build without a store says that purchases are unavailable', async () => {
  jest.spyOn(device.services.billing, 'getPlans').mockResolvedValue([]);

  launchApp('upgrade');

  expect(
    await screen.findByText('Purchases are not available in this build.'),
  ).toBeOnTheScreen();
});

test('a past-due subscription shows the days left', async () => {
  server.account.subscription = {
    ...buildActiveSubscription(`${getDateFromToday(5)}T12:00:00.000+00:00`),
    status: 'past_due',
  };

  launchApp('profile');

  expect(
    await screen.findByText('Payment failed · 5 days left to fix it'),
  ).toBeOnTheScreen();
});

test('access that ends while offline removes the cached home', async () => {
  server.account.subscription = buildActiveSubscription(
    new Date(Date.now() + 60_000).toISOString(),
  );
  const home = serveHome({
    status: 'off_market',
    description: 'A hidden staircase',
  });
  launchApp(`homes/${home.id}`);
  await waitFor(() =>
    expect(device.items.get('account:queryCache')).toContain(
      'A hidden staircase',
    ),
  );
  device.setOnline(false);
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 120_000);

  restartApp(`homes/${home.id}`);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  clockSpy.mockRestore();
});
