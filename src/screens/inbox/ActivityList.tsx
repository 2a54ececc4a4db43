import type { NotificationPage } from '../../api/generated/types.gen';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../api/notifications';
import { usePagedItems } from '../../api/paging';
import { Chip } from '../../components/forms/Chip';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { IconCircle } from '../../components/IconCircle';
import { PagedRows } from '../../components/screen/PagedList';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { useToasts } from '../../contexts/ToastContext';
import { useOpenLink } from '../../navigation/linking';
import { getHomeTitle } from '../../utils/homeText';
import { InboxRow } from './InboxRow';

export function ActivityList() {
  const openLink = useOpenLink();
  const { showError } = useToasts();
  const notificationsQuery = useNotifications();
  const hasUnread = usePagedItems(notificationsQuery).some(
    ({ readAt }) => readAt === null,
  );
  const markNotificationsReadMutation = useMarkNotificationsRead();

  function openNotification({
    id,
    link,
    readAt,
  }: NotificationPage['items'][number]) {
    if (readAt === null) {
      markNotificationsReadMutation.mutate({ body: { id } });
    }
    openLink(link);
  }

  return (
    <PagedRows
      query={notificationsQuery}
      toolbar={
        hasUnread && (
          <Chip
            role="button"
            label="Mark all as read"
            trailingIcon="check-all"
            isSelected={false}
            onPress={() =>
              markNotificationsReadMutation.mutate(
                { body: {} },
                { onError: showError },
              )
            }
          />
        )
      }
      renderRow={(notification, hasDivider) => (
        <InboxRow
          leading={
            notification.home ? (
              <HomeThumbnail home={notification.home} />
            ) : (
              <IconCircle icon="bell-outline" size={56} />
            )
          }
          title={notification.title}
          context={notification.home && getHomeTitle(notification.home)}
          preview={notification.body}
          timestamp={notification.createdAt}
          isUnread={notification.readAt === null}
          hasDivider={hasDivider}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={
        <BrowsePrompt
          illustration="heart"
          title="No activity yet"
          message="News about your homes, viewings and offers will appear here."
        />
      }
    />
  );
}
