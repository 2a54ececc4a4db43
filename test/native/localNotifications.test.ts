import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createLocalNotifications } from '../../src/services/native/localNotifications';

let mockAuthorizationStatus: AuthorizationStatus;

jest.mock('@notifee/react-native', () => {
  const getSettings = () =>
    Promise.resolve({ authorizationStatus: mockAuthorizationStatus });
  return {
    __esModule: true,
    AndroidImportance: { HIGH: 4 },
    AuthorizationStatus: {
      NOT_DETERMINED: -1,
      DENIED: 0,
      AUTHORIZED: 1,
      PROVISIONAL: 2,
    },
    EventType: { DISMISSED: 0, PRESS: 1 },
    default: {
      cancelAllNotifications: jest.fn(),
      createChannel: jest.fn(),
      displayNotification: jest.fn(),
      getInitialNotification: jest.fn(),
      getNotificationSettings: getSettings,
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      requestPermission: getSettings,
    },
  };
});

const notifeeMock = jest.mocked(notifee);

const LINK = 'fanlight://homes/1';
const NOTIFICATION = {
  id: '7',
  title: 'Bath',
  body: 'A home you follow is now for sale.',
  link: LINK,
};
const TAP_DETAIL = {
  notification: { id: '7', data: { link: LINK } },
  pressAction: { id: 'default' },
};

function emitForegroundEvent(type: EventType) {
  notifeeMock.onForegroundEvent.mock.lastCall?.[0]({
    type,
    detail: TAP_DETAIL,
  });
}

async function emitBackgroundEvent(type: EventType) {
  await notifeeMock.onBackgroundEvent.mock.lastCall?.[0]({
    type,
    detail: TAP_DETAIL,
  });
}

async function waitForInitialNotification() {
  await notifeeMock.getInitialNotification.mock.results[0]?.value;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockAuthorizationStatus = AuthorizationStatus.AUTHORIZED;
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe('requestPermission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
  ] as const)('maps %s to %p', async (status, expectedIsGranted) => {
    mockAuthorizationStatus = AuthorizationStatus[status];

    const isGranted = await createLocalNotifications().requestPermission();

    expect(isGranted).toBe(expectedIsGranted);
  });
});

describe('showNotification', () => {
  test('displays the text with its link', async () => {
    await createLocalNotifications().showNotification(NOTIFICATION);

    expect(notifeeMock.displayNotification.mock.lastCall?.[0]).toMatchObject({
      id: '7',
      title: 'Bath',
      body: 'A home you follow is now for sale.',
      data: { link: LINK },
    });
  });

  test('displays on the Android channel that it creates', async () => {
    await createLocalNotifications().showNotification(NOTIFICATION);

    expect(notifeeMock.createChannel.mock.lastCall?.[0].id).toBe('updates');
    expect(notifeeMock.displayNotification.mock.lastCall?.[0]).toMatchObject({
      android: { channelId: 'updates' },
    });
  });

  test.each(['DENIED', 'NOT_DETERMINED'] as const)(
    'displays nothing when permission is %s',
    async status => {
      mockAuthorizationStatus = AuthorizationStatus[status];

      await createLocalNotifications().showNotification(NOTIFICATION);

      expect(notifeeMock.displayNotification.mock.calls).toEqual([]);
    },
  );
});

describe('subscribeToTaps', () => {
  test('reports a foreground tap', () => {
    const listener = jest.fn();
    createLocalNotifications().subscribeToTaps(listener);

    emitForegroundEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a background tap that preceded the subscription', async () => {
    const notifications = createLocalNotifications();
    await emitBackgroundEvent(EventType.PRESS);
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports the tap that launched the app', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue(TAP_DETAIL);
    const listener = jest.fn();

    createLocalNotifications().subscribeToTaps(listener);
    await waitForInitialNotification();

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a launch tap once when it also arrives as an event', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue(TAP_DETAIL);
    const listener = jest.fn();
    createLocalNotifications().subscribeToTaps(listener);
    await waitForInitialNotification();

    emitForegroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a second tap after the same id is shown again', async () => {
    const notifications = createLocalNotifications();
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitForegroundEvent(EventType.PRESS);
    await notifications.showNotification(NOTIFICATION);

    emitForegroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('does not replay a delivered tap to a later listener', () => {
    const notifications = createLocalNotifications();
    notifications.subscribeToTaps(jest.fn());
    emitForegroundEvent(EventType.PRESS);
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a dismissal', () => {
    const listener = jest.fn();
    createLocalNotifications().subscribeToTaps(listener);

    emitForegroundEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createLocalNotifications().subscribeToTaps(listener);

    unsubscribe();
    emitForegroundEvent(EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('clearNotifications', () => {
  test('removes the displayed notifications', async () => {
    await createLocalNotifications().clearNotifications();

    expect(notifeeMock.cancelAllNotifications.mock.calls).toHaveLength(1);
  });

  test('discards an undelivered tap', async () => {
    const notifications = createLocalNotifications();
    emitForegroundEvent(EventType.PRESS);
    const listener = jest.fn();

    await notifications.clearNotifications();
    notifications.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
