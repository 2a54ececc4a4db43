export interface ScreenVisit {
  /** A test login's label, or null to stay signed out. */
  login: string | null;
  /** `{name}` stands for an id from `loadDemoIds`. */
  path: string;
  tab?: string;
  /** Buttons to press in turn. */
  buttons?: (string | RegExp)[];
}

export interface CatalogueEntry extends ScreenVisit {
  /** How to reach the empty state, if the screen has one. */
  empty?: Partial<ScreenVisit>;
}

const EMPTY_ACCOUNT = { login: 'Empty account' };

function createSellerEntry(
  suffix: string,
  homeName = 'onMarketHome',
): CatalogueEntry {
  return {
    login: 'Owner',
    path: `/homes/{${homeName}}/${suffix}`,
    empty: { path: `/homes/{draftHome}/${suffix}` },
  };
}

/** Screens that load data, and so also have loading and failed states. */
export const DATA_SCREENS: Record<string, CatalogueEntry> = {
  browse: {
    login: 'Buyer',
    path: '/',
    empty: { buttons: ['Filters', 'Maximum, Any', '£100k', 'Show 0 homes'] },
  },
  'browse-plus': { login: 'Subscriber', path: '/' },
  home: { login: 'Empty account', path: '/homes/{onMarketHome}' },
  'home-off-market': {
    login: 'Subscriber',
    path: '/homes/{offMarketHome}',
    empty: EMPTY_ACCOUNT,
  },
  gallery: { login: 'Buyer', path: '/homes/{onMarketHome}/gallery' },
  upgrade: { login: 'Buyer', path: '/upgrade' },
  'my-homes': { login: 'Owner', path: '/my-homes', empty: EMPTY_ACCOUNT },
  'my-homes-agent': { login: 'Agent', path: '/my-homes' },
  'editor-photos': { login: 'Owner', path: '/new-home?homeId={draftHome}' },
  'manage-home': createSellerEntry('manage'),
  'edit-listing': createSellerEntry('edit'),
  preview: createSellerEntry('preview'),
  'interested-buyers': createSellerEntry('interests', 'offMarketHome'),
  schedule: createSellerEntry('slots'),
  'feedback-list': createSellerEntry('feedback'),
  'home-offers': createSellerEntry('offers'),
  'compare-offers': createSellerEntry('offers/compare'),
  agent: {
    login: 'Agent',
    path: '/homes/{agentHome}/agent',
    empty: { login: 'Owner', path: '/homes/{draftHome}/agent' },
  },
  'add-slots': { login: 'Owner', path: '/homes/{offMarketHome}/slots/new' },
  'seller-viewings': {
    login: 'Agent',
    path: '/schedule',
    empty: EMPTY_ACCOUNT,
  },
  'book-viewing': {
    login: 'Buyer',
    path: '/homes/{agentHome}/book',
    empty: { login: 'Subscriber', path: '/homes/{offMarketHome}/book' },
  },
  'my-viewings': {
    login: 'Subscriber',
    path: '/viewings',
    empty: EMPTY_ACCOUNT,
  },
  'past-viewings': {
    login: 'Subscriber',
    path: '/viewings',
    tab: 'Past',
    empty: EMPTY_ACCOUNT,
  },
  viewing: {
    login: 'Subscriber',
    path: '/viewings/{viewing}',
    empty: EMPTY_ACCOUNT,
  },
  'feedback-form': {
    login: 'Subscriber',
    path: '/viewings/{unratedViewing}/feedback',
  },
  'offers-selling': {
    login: 'Owner',
    path: '/offers',
    tab: 'Selling',
    empty: EMPTY_ACCOUNT,
  },
  'offers-buying': {
    login: 'Subscriber',
    path: '/offers',
    empty: EMPTY_ACCOUNT,
  },
  offer: { login: 'Owner', path: '/offers/{offer}' },
  sale: { login: 'Owner', path: '/sales/{sale}' },
  inbox: { login: 'Owner', path: '/inbox', empty: EMPTY_ACCOUNT },
  activity: {
    login: 'Owner',
    path: '/inbox?segment=activity',
    empty: EMPTY_ACCOUNT,
  },
  conversation: { login: 'Subscriber', path: '/threads/{thread}' },
  'public-profile': { login: 'Owner', path: '/users/{markedBuyer}' },
  saved: { login: 'Subscriber', path: '/saved', empty: EMPTY_ACCOUNT },
  following: {
    login: 'Subscriber',
    path: '/saved',
    tab: 'Following',
    empty: EMPTY_ACCOUNT,
  },
  'compare-homes': {
    login: 'Subscriber',
    path: '/compare/{onMarketHome}/{agentHome}',
  },
  'saved-searches': {
    login: 'Buyer',
    path: '/saved-searches',
    empty: EMPTY_ACCOUNT,
  },
  history: {
    login: 'Owner',
    path: '/history',
    tab: 'Listings',
    empty: EMPTY_ACCOUNT,
  },
  'notification-settings': { login: 'Buyer', path: '/settings/notifications' },
  'blocked-accounts': {
    login: 'Buyer',
    path: '/settings/blocked',
    empty: EMPTY_ACCOUNT,
  },
};

export const FORMS_AND_SHEETS: Record<string, CatalogueEntry> = {
  welcome: { login: null, path: '/' },
  'sign-up': { login: null, path: '/sign-up' },
  'sign-in': { login: null, path: '/sign-in', buttons: ['Sign in'] },
  'reset-password': { login: null, path: '/reset-password' },
  code: { login: null, path: '/code' },
  terms: { login: null, path: '/articles/terms' },
  search: { login: 'Buyer', path: '/search' },
  filters: { login: 'Buyer', path: '/', buttons: ['Filters'] },
  'make-offer': {
    login: 'Buyer',
    path: '/homes/{agentHome}',
    buttons: ['Make offer'],
  },
  report: {
    login: 'Buyer',
    path: '/homes/{agentHome}',
    buttons: ['More options', 'Report this listing'],
  },
  'suggest-time': {
    login: 'Buyer',
    path: '/homes/{agentHome}/book',
    buttons: [/^None of these work/],
  },
  'editor-address': { login: 'Owner', path: '/new-home' },
  'editor-about': { login: 'Owner', path: '/homes/{onMarketHome}/edit/about' },
  'editor-facts': { login: 'Owner', path: '/homes/{onMarketHome}/edit/facts' },
  'editor-photo': {
    login: 'Owner',
    path: '/homes/{onMarketHome}/edit/photos',
    buttons: ['Edit photo 2'],
  },
  'editor-documents': {
    login: 'Owner',
    path: '/homes/{onMarketHome}/edit/documents',
  },
  'editor-review': {
    login: 'Owner',
    path: '/new-home?homeId={draftHome}',
    buttons: ['Continue', 'Continue'],
  },
  'preview-locked': {
    login: 'Owner',
    path: '/homes/{offMarketHome}/preview',
    tab: 'Without Plus',
  },
  'go-on-market': {
    login: 'Owner',
    path: '/homes/{offMarketHome}/interests',
    buttons: ['Put on the market'],
  },
  'change-status': {
    login: 'Owner',
    path: '/homes/{onMarketHome}/manage',
    buttons: ['Change status'],
  },
  'add-slot': {
    login: 'Owner',
    path: '/homes/{onMarketHome}/slots/new',
    tab: 'One time',
  },
  'cancel-viewing': {
    login: 'Owner',
    path: '/viewings/{viewing}',
    buttons: ['Cancel'],
  },
  'accept-offer': {
    login: 'Owner',
    path: '/offers/{offer}',
    buttons: [/^Accept/],
  },
  'end-sale': {
    login: 'Owner',
    path: '/sales/{sale}',
    buttons: ['End the sale'],
  },
  profile: { login: 'Subscriber', path: '/profile', empty: EMPTY_ACCOUNT },
  settings: { login: 'Agent', path: '/settings' },
  'delete-account': {
    login: 'Agent',
    path: '/settings',
    buttons: ['Delete your account'],
  },
  help: { login: 'Owner', path: '/help' },
  guide: { login: 'Owner', path: '/articles/guide' },
};
