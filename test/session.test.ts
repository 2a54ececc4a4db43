import { screen, waitFor } from '@testing-library/react-native';

import {
  device,
  fillField,
  launchApp,
  pressButton,
  server,
} from './support/appHarness';
import { buildCard, createPage } from './support/factories';

test('a 401 signs the user out', async () => {
  server.setError('GET /homes', 401, 'unauthenticated');

  launchApp();

  await screen.findByText('Create a free account');
  expect(device.state.token).toBeNull();
});

test('a server failure keeps the user signed in', async () => {
  server.setError('GET /me', 503, 'service_unavailable');

  launchApp();

  await screen.findByRole('button', { name: 'Retry' });
  expect(device.state.token).toBe('token');
});

test('Retry loads a screen that failed', async () => {
  server.setError('GET /homes', 500, 'internal_error');
  launchApp();
  await screen.findByText("That didn't load");
  server.setHandler('GET /homes', () => createPage([buildCard()]));

  await pressButton('Retry');

  expect(await screen.findByText('£425,000')).toBeOnTheScreen();
});

test('the sign-in screen shows the offline banner', async () => {
  device.state.token = null;
  device.state.isOnline = false;

  launchApp('sign-in');

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('an offline write is refused and never sent', async () => {
  const card = buildCard();
  server.setHandler('GET /homes', () => createPage([card]));
  launchApp();
  await screen.findByText('£425,000');
  device.setOnline(false);

  await pressButton('Save home');
  device.setOnline(true);

  await screen.findByText('Back online');
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(server.listRequestBodies(`PUT /homes/${card.id}/favourite`)).toEqual(
    [],
  );
});

test.each(['042917', '042 917', 'Your code is 042917.'])(
  'the pasted code "%s" is sent as six digits',
  async pastedText => {
    device.state.token = null;
    server.setHandler('POST /auth/code', () => ({}));
    launchApp('sign-in');
    await fillField('E-mail address', 'tom@example.com ');
    await pressButton('E-mail me a code instead');

    await fillField('Six-digit code', pastedText);

    await waitFor(() =>
      expect(server.listRequestBodies('POST /auth/verify')).toEqual([
        { email: 'tom@example.com', code: '042917' },
      ]),
    );
  },
);

test('a failure at launch offers Restart', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(device.services.tokenStore, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  launchApp();

  await pressButton('Restart');

  expect(
    await screen.findByText('No homes match these filters.'),
  ).toBeOnTheScreen();
  errorLog.mockRestore();
});
