import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { useAccountCounts } from '../../api/accounts';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import type { TabParams } from '../../navigation/routes';
import { ActivityList } from './ActivityList';
import { ThreadList } from './ThreadList';

export function InboxScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Inbox'>) {
  const counts = useAccountCounts();
  const segment = route.params?.segment ?? 'messages';
  return (
    <Screen>
      <TabHeader title="Inbox">
        <Segments
          segments={[
            {
              value: 'messages',
              label: 'Messages',
              count: counts?.unreadThreadCount,
            },
            {
              value: 'activity',
              label: 'Activity',
              count: counts?.unreadNotificationCount,
            },
          ]}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </TabHeader>
      {segment === 'messages' ? <ThreadList /> : <ActivityList />}
    </Screen>
  );
}
