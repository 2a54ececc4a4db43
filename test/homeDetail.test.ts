import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  pressButton,
  serveHome,
  server,
} from './support/appHarness';

test('absent key facts read "Ask the seller"', async () => {
  launchApp(`homes/${serveHome({ tenure: 'freehold', epcRating: 'C' }).id}`);

  expect(await screen.findAllByText('Ask the seller')).toHaveLength(6);
});

test('the monthly cost follows the deposit and rate', async () => {
  launchApp(`homes/${serveHome({ askingPrice: 250_000_00 }).id}`);

  await fillField('Deposit', '50k');
  await fillField('Rate (%)', '5');

  expect(screen.getByText('£1,169.18 a month')).toBeOnTheScreen();
});

test('an action that the server does not allow has no button', async () => {
  launchApp(`homes/${serveHome({ allowedActions: ['book_viewing'] }).id}`);

  await screen.findByRole('button', { name: 'Book viewing' });
  expect(screen.queryByRole('button', { name: 'Make offer' })).toBeNull();
});

test('the offer field shows the difference from the asking price', async () => {
  launchApp(
    `homes/${serveHome({ askingPrice: 425_000_00, allowedActions: ['make_offer'] }).id}`,
  );
  await pressButton('Make offer');

  await fillField('Amount', '418000');

  expect(screen.getByText('£7,000 (1.6%) below asking')).toBeOnTheScreen();
});

test('closing a sheet with typed text asks first', async () => {
  launchApp(`homes/${serveHome({ allowedActions: ['make_offer'] }).id}`);
  await pressButton('Make offer');
  await fillField('Amount', '418000');

  await pressButton('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('two quick choices of buying position are both saved', async () => {
  launchApp(`homes/${serveHome({ allowedActions: ['make_offer'] }).id}`);
  await pressButton('Make offer');

  fireEvent.press(await screen.findByRole('radio', { name: 'Cash buyer' }));
  fireEvent.press(screen.getByRole('radio', { name: 'First-time buyer' }));

  await waitFor(() =>
    expect(server.listRequestBodies('PATCH /me')).toEqual([
      { funding: 'cash' },
      { chainPosition: 'first_time_buyer' },
    ]),
  );
});
