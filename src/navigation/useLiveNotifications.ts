import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationType } from '../api/generated/types.gen';
import { zNotificationEvent } from '../api/generated/zod.gen';
import {
  ACTIVITY_GROUPS,
  ALL_GROUPS,
  invalidateGroups,
} from '../api/queryGroups';
import { useChat } from '../contexts/ChatContext';
import { useServices } from '../contexts/ServicesContext';
import type { LocalNotification } from '../services/deviceServices';
import { createThreadLink, useOpenLink } from './linking';
import type { StackParams } from './routes';

const LISTING_TYPES: NotificationType[] = [
  'home_for_sale',
  'home_status_changed',
  'price_reduced',
  'search_match',
];

/** Shows notifications that arrive while the app is open, refreshes the screens, and opens tapped ones. */
export function useLiveNotifications(): void {
  const { notifications, push } = useServices();
  const { socket } = useChat();
  const queryClient = useQueryClient();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const openLink = useOpenLink();

  const showNotification = useEffectEvent(
    ({ id, title, body, link }: LocalNotification) => {
      const { index, routes } = navigation.getState();
      const params = routes[index]?.params;
      const isThreadOnScreen =
        params !== undefined &&
        'threadId' in params &&
        createThreadLink(params.threadId) === link;
      if (!isThreadOnScreen || !focusManager.isFocused()) {
        void notifications.showNotification({ id, title, body, link });
      }
    },
  );

  useEffect(() => {
    function handleEvent(payload: unknown) {
      const event = zNotificationEvent.parse(payload);
      void invalidateGroups(
        queryClient,
        LISTING_TYPES.includes(event.type) ? ALL_GROUPS : ACTIVITY_GROUPS,
      );
      if (event.isPushEnabled) {
        showNotification(event);
      }
    }
    socket.on('notification.new', handleEvent);
    return () => {
      socket.off('notification.new', handleEvent);
    };
  }, [queryClient, socket]);

  useEffect(() => push.onMessage(message => showNotification(message)), [push]);

  // A launch tap is reported during the first render's effects, before the navigator is ready.
  useEffect(
    () =>
      notifications.subscribeToTaps(link => setTimeout(() => openLink(link))),
    [notifications, openLink],
  );
}
