import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { usePushRegistration } from '../api/notifications';
import { useStoreStatusSync } from '../api/subscriptions';
import { usePlusCacheSync } from '../contexts/usePlusAccess';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { MyHomesScreen } from '../screens/selling/MyHomesScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useLiveNotifications } from './useLiveNotifications';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Stays mounted for the whole session, so it also runs the session's background work. */
export function TabNavigator() {
  usePushRegistration();
  useStoreStatusSync();
  usePlusCacheSync();
  useLiveNotifications();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="MyHomes" component={MyHomesScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Offers" component={OffersScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
