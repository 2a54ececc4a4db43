import { Fragment, type ReactElement } from 'react';

import { LocationSearchScreen } from '../screens/browse/LocationSearchScreen';
import { EditListingScreen } from '../screens/editor/EditListingScreen';
import { EditSectionScreen } from '../screens/editor/EditSectionScreen';
import { NewHomeScreen } from '../screens/editor/NewHomeScreen';
import { FeedbackFormScreen } from '../screens/feedback/FeedbackFormScreen';
import { FeedbackListScreen } from '../screens/feedback/FeedbackListScreen';
import { GalleryScreen } from '../screens/home/GalleryScreen';
import { HomeDetailScreen } from '../screens/home/HomeDetailScreen';
import { PreviewScreen } from '../screens/home/PreviewScreen';
import { ConversationScreen } from '../screens/inbox/ConversationScreen';
import { InterestedBuyersScreen } from '../screens/interests/InterestedBuyersScreen';
import { CompareOffersScreen } from '../screens/offers/CompareOffersScreen';
import { HomeOffersScreen } from '../screens/offers/HomeOffersScreen';
import { OfferScreen } from '../screens/offers/OfferScreen';
import { HistoryScreen } from '../screens/profile/HistoryScreen';
import { PublicProfileScreen } from '../screens/profile/PublicProfileScreen';
import { SaleScreen } from '../screens/sale/SaleScreen';
import { CompareHomesScreen } from '../screens/saved/CompareHomesScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SavedSearchesScreen } from '../screens/saved/SavedSearchesScreen';
import { AgentScreen } from '../screens/selling/AgentScreen';
import { ManageHomeScreen } from '../screens/selling/ManageHomeScreen';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { BlockedAccountsScreen } from '../screens/settings/BlockedAccountsScreen';
import { HelpScreen } from '../screens/settings/HelpScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { AddSlotsScreen } from '../screens/viewings/AddSlotsScreen';
import { BookViewingScreen } from '../screens/viewings/BookViewingScreen';
import { MyViewingsScreen } from '../screens/viewings/MyViewingsScreen';
import { ScheduleScreen } from '../screens/viewings/ScheduleScreen';
import { SellerViewingsScreen } from '../screens/viewings/SellerViewingsScreen';
import { ViewingScreen } from '../screens/viewings/ViewingScreen';
import { RootStack } from './NavigationRoot';
import { TabNavigator } from './TabNavigator';

/** A link to the screen that is already open replaces its parameters, and must also reset its state. */
function renderKeyedScreen({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}) {
  const ids = Object.entries(route.params ?? {}).filter(([name]) =>
    name.endsWith('Id'),
  );
  return <Fragment key={JSON.stringify(ids)}>{children}</Fragment>;
}

export function SignedInStack() {
  return (
    <RootStack.Navigator
      screenLayout={renderKeyedScreen}
      screenOptions={{ headerShown: false }}
    >
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Article" component={ArticleScreen} />
      <RootStack.Screen
        name="LocationSearch"
        component={LocationSearchScreen}
        options={{ animation: 'fade' }}
      />
      <RootStack.Screen name="HomeDetail" component={HomeDetailScreen} />
      <RootStack.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{ animation: 'fade' }}
      />
      <RootStack.Screen name="Preview" component={PreviewScreen} />
      <RootStack.Screen
        name="Upgrade"
        component={UpgradeScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <RootStack.Screen name="NewHome" component={NewHomeScreen} />
      <RootStack.Screen name="EditListing" component={EditListingScreen} />
      <RootStack.Screen name="EditSection" component={EditSectionScreen} />
      <RootStack.Screen name="ManageHome" component={ManageHomeScreen} />
      <RootStack.Screen name="Agent" component={AgentScreen} />
      <RootStack.Screen
        name="InterestedBuyers"
        component={InterestedBuyersScreen}
      />
      <RootStack.Screen name="Schedule" component={ScheduleScreen} />
      <RootStack.Screen name="AddSlots" component={AddSlotsScreen} />
      <RootStack.Screen
        name="SellerViewings"
        component={SellerViewingsScreen}
      />
      <RootStack.Screen name="BookViewing" component={BookViewingScreen} />
      <RootStack.Screen name="MyViewings" component={MyViewingsScreen} />
      <RootStack.Screen name="Viewing" component={ViewingScreen} />
      <RootStack.Screen name="FeedbackForm" component={FeedbackFormScreen} />
      <RootStack.Screen name="FeedbackList" component={FeedbackListScreen} />
      <RootStack.Screen name="HomeOffers" component={HomeOffersScreen} />
      <RootStack.Screen name="CompareOffers" component={CompareOffersScreen} />
      <RootStack.Screen name="Offer" component={OfferScreen} />
      <RootStack.Screen name="Sale" component={SaleScreen} />
      <RootStack.Screen name="Conversation" component={ConversationScreen} />
      <RootStack.Screen name="PublicProfile" component={PublicProfileScreen} />
      <RootStack.Screen name="Saved" component={SavedScreen} />
      <RootStack.Screen name="CompareHomes" component={CompareHomesScreen} />
      <RootStack.Screen name="SavedSearches" component={SavedSearchesScreen} />
      <RootStack.Screen name="History" component={HistoryScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <RootStack.Screen
        name="BlockedAccounts"
        component={BlockedAccountsScreen}
      />
      <RootStack.Screen name="Help" component={HelpScreen} />
    </RootStack.Navigator>
  );
}
