import { useLinkTo, type LinkingOptions } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackParams } from './routes';

const LINK_PREFIX = 'fanlight://';
const ARTICLE_PATH = 'articles/:name(guide|terms|privacy)';

export const signedOutLinking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Welcome',
    screens: {
      Welcome: '',
      SignUp: 'sign-up',
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      Code: 'code',
      Article: ARTICLE_PATH,
    },
  },
};

export const signedInLinking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Browse: '',
          MyHomes: 'my-homes',
          Inbox: 'inbox',
          Offers: 'offers',
          Profile: 'profile',
        },
      },
      Article: ARTICLE_PATH,
      LocationSearch: 'search',
      HomeDetail: 'homes/:homeId',
      Gallery: { path: 'homes/:homeId/gallery', parse: { index: Number } },
      Preview: 'homes/:homeId/preview',
      Upgrade: 'upgrade',
      NewHome: 'new-home',
      EditListing: 'homes/:homeId/edit',
      EditSection:
        'homes/:homeId/edit/:section(address|about|facts|photos|documents|price)',
      ManageHome: 'homes/:homeId/manage',
      Agent: 'homes/:homeId/agent',
      InterestedBuyers: 'homes/:homeId/interests',
      Schedule: 'homes/:homeId/slots',
      AddSlots: 'homes/:homeId/slots/new',
      SellerViewings: 'schedule',
      BookViewing: 'homes/:homeId/book',
      MyViewings: 'viewings',
      Viewing: 'viewings/:slotId',
      FeedbackForm: 'viewings/:slotId/feedback',
      FeedbackList: 'homes/:homeId/feedback',
      HomeOffers: 'homes/:homeId/offers',
      CompareOffers: 'homes/:homeId/offers/compare',
      Offer: 'offers/:offerId',
      Sale: 'sales/:saleId',
      Conversation: 'threads/:threadId',
      PublicProfile: 'users/:userId',
      Saved: 'saved',
      CompareHomes: 'compare/:firstId/:secondId',
      SavedSearches: 'saved-searches',
      History: 'history',
      Settings: 'settings',
      NotificationSettings: 'settings/notifications',
      BlockedAccounts: 'settings/blocked',
      Help: 'help',
    },
  },
};

export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return useCallback(link => linkTo(link.replace(LINK_PREFIX, '/')), [linkTo]);
}

export function createThreadLink(threadId: string): string {
  return `${LINK_PREFIX}threads/${threadId}`;
}

export function createHomeLink(homeId: string): string {
  return `${LINK_PREFIX}homes/${homeId}`;
}
