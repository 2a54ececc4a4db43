import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationEvent } from '../src/api/generated/types.gen';
import {
  device,
  launchApp,
  pressButton,
  serveHome,
  server,
  waitForConnection,
} from './support/appHarness';

function emitNotification(fields: Partial<NotificationEvent>) {
  const event: NotificationEvent = {
    id: randomUUID(),
    type: 'home_for_sale',
    title: 'Title',
    body: 'Body',
    link: 'fanlight://saved',
    homeId: null,
    isPushEnabled: true,
    ...fields,
  };
  server.chat.io.emit('notification.new', event);
}

async function expectShownBodies(...bodies: string[]) {
  await waitFor(() =>
    expect(
      device.services.notifications.showNotification.mock.calls,
    ).toMatchObject(bodies.map(body => [{ body }])),
  );
}

test('a push is shown as a local notification', async () => {
  launchApp();
  await waitForConnection();

  device.services.push.triggerForSaleMessage();

  await expectShownBodies('A home you follow is now for sale.');
});

test('a muted live notification is not shown', async () => {
  launchApp();
  await waitForConnection();

  emitNotification({ body: 'Muted', isPushEnabled: false });
  emitNotification({ body: 'Enabled' });

  await expectShownBodies('Enabled');
});

test('a notification for the open conversation is not shown', async () => {
  launchApp(`threads/${server.chat.thread.id}`);
  await waitForConnection();

  emitNotification({
    body: 'This thread',
    link: `fanlight://threads/${server.chat.thread.id}`,
  });
  emitNotification({ body: 'Elsewhere' });

  await expectShownBodies('Elsewhere');
});

test('tapping a notification opens its screen', async () => {
  const home = serveHome({ description: 'Opened from a notification' });
  launchApp();
  await waitForConnection();

  device.taps.emitValue(`fanlight://homes/${home.id}`);

  expect(
    await screen.findByText('Opened from a notification'),
  ).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'permission=%s registers %i push tokens',
  async (isGranted, expectedCount) => {
    device.services.notifications.requestPermission.mockResolvedValue(
      isGranted,
    );

    launchApp();

    await screen.findByText('No homes match these filters.');
    await waitForConnection();
    expect(server.listRequestBodies('PUT /me/push-token')).toHaveLength(
      expectedCount,
    );
  },
);

test('tapping a notification closes an open sheet', async () => {
  launchApp();
  await pressButton('Filters');

  device.taps.emitValue('fanlight://help');

  await waitFor(() =>
    expect(screen.queryAllByText('Market status')).toHaveLength(0),
  );
});
