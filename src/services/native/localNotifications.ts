import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';

import type { LocalNotification, LocalNotifications } from '../deviceServices';
import { NotificationTapDispatcher } from './notificationTapDispatcher';

const ANDROID_CHANNEL = {
  id: 'updates',
  name: 'Homes, viewings, offers and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function displayNotification({
  id,
  title,
  body,
  link,
}: LocalNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { link },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call outside React: Android delivers background taps with nothing mounted. */
export function createLocalNotifications(): LocalNotifications {
  const tapDispatcher = new NotificationTapDispatcher();

  function handleTap({ id, data }: Notification): void {
    if (id !== undefined && typeof data?.link === 'string') {
      tapDispatcher.dispatchTap(id, data.link);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee.getInitialNotification().then(launchEvent => {
    if (launchEvent) {
      handleTap(launchEvent.notification);
    }
  });

  return {
    async requestPermission() {
      return isAuthorized(await notifee.requestPermission());
    },

    async showNotification(notification) {
      if (!isAuthorized(await notifee.getNotificationSettings())) {
        return;
      }
      tapDispatcher.resetNotification(notification.id);
      await displayNotification(notification);
    },

    async clearNotifications() {
      tapDispatcher.discardPendingLink();
      await notifee.cancelAllNotifications();
    },

    subscribeToTaps: listener => tapDispatcher.addListener(listener),
  };
}
