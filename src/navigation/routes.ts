import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ListingSection =
  'address' | 'about' | 'facts' | 'photos' | 'documents' | 'price';
export type ArticleName = 'guide' | 'terms' | 'privacy';

type HomeParams = { homeId: string };

export type TabParams = {
  Browse: undefined;
  MyHomes: undefined;
  Inbox: { segment?: 'messages' | 'activity' } | undefined;
  Offers: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  Code: undefined;
  Article: { name: ArticleName };

  AccountLoading: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LocationSearch: undefined;
  HomeDetail: HomeParams & { isJustUnlocked?: boolean };
  Gallery: HomeParams & { index?: number };
  Preview: HomeParams;
  /** With `homeId`, a purchase leads to that home. */
  Upgrade: Partial<HomeParams> | undefined;
  NewHome: Partial<HomeParams> | undefined;
  EditListing: HomeParams;
  EditSection: HomeParams & { section: ListingSection };
  ManageHome: HomeParams;
  Agent: HomeParams;
  InterestedBuyers: HomeParams;
  Schedule: HomeParams;
  AddSlots: HomeParams;
  SellerViewings: undefined;
  BookViewing: HomeParams;
  MyViewings: undefined;
  Viewing: { slotId: string };
  FeedbackForm: { slotId: string };
  FeedbackList: HomeParams;
  HomeOffers: HomeParams;
  CompareOffers: HomeParams;
  Offer: { offerId: string };
  Sale: { saleId: string };
  Conversation: { threadId: string };
  PublicProfile: { userId: string };
  Saved: undefined;
  CompareHomes: { firstId: string; secondId: string };
  SavedSearches: undefined;
  History: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  BlockedAccounts: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its root type here.
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
