import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  listNotificationPreferencesOptions,
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
  updateNotificationPreferenceMutation,
} from './generated/@tanstack/react-query.gen';
import { setPushToken } from './generated/sdk.gen';
import { usePagedQuery } from './paging';
import { invalidateGroups } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export function useNotifications() {
  return usePagedQuery(listNotificationsInfiniteOptions(), {});
}

export function useMarkNotificationsRead() {
  return useApiMutation(markNotificationsReadMutation(), ['inbox']);
}

export function useNotificationPreferences() {
  return useQuery(listNotificationPreferencesOptions());
}

export function useUpdateNotificationPreference() {
  const queryClient = useQueryClient();
  // Staying pending until the list is refreshed stops a switch from flicking back.
  return useApiMutation(
    {
      ...updateNotificationPreferenceMutation(),
      scope: { id: 'notificationPreferences' },
      onSuccess: () => invalidateGroups(queryClient, ['account']),
    },
    [],
  );
}

/** Registers the device once per session, and again after a failure. A refusal changes nothing else. */
export function usePushRegistration(): void {
  const { notifications, push } = useServices();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const pushToken = (await notifications.requestPermission())
        ? await push.register()
        : null;
      if (pushToken !== null) {
        await setPushToken({ body: { pushToken } });
      }
      return pushToken !== null;
    },
    staleTime: Infinity,
  });
}
