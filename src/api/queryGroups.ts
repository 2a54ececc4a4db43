import type { QueryClient } from '@tanstack/react-query';

import type * as sdk from './generated/sdk.gen';

export type OperationId = keyof typeof sdk;

/** The reads that one kind of write can change. */
const QUERY_GROUPS = {
  account: [
    'getAccount',
    'getProfile',
    'listBlocks',
    'listNotificationPreferences',
  ],
  agents: ['listPendingInvites', 'listHomeInvites'],
  browse: ['listHomes', 'countHomes'],
  homes: ['getHome', 'listSellerHomes', 'getDashboard'],
  inbox: ['listThreads', 'getThread', 'listNotifications'],
  interests: ['listInterests', 'getInterestSummary', 'listInterestHomes'],
  messages: ['listMessages'],
  offers: ['listOffers', 'getOfferChain', 'getSale'],
  saved: ['listFavourites', 'listSavedSearches'],
  viewings: [
    'getSchedule',
    'getViewing',
    'listBuyerViewings',
    'listSellerViewings',
    'listViewingRequests',
    'listFeedback',
  ],
} satisfies Record<string, OperationId[]>;

export type QueryGroup = keyof typeof QUERY_GROUPS;

/** Every group except Browse, whose refetch can reorder the list that the user is reading. */
export const ACTIVITY_GROUPS: QueryGroup[] = [
  'account',
  'agents',
  'homes',
  'inbox',
  'interests',
  'messages',
  'offers',
  'saved',
  'viewings',
];
export const ALL_GROUPS: QueryGroup[] = [...ACTIVITY_GROUPS, 'browse'];

/** Matches the generated query keys of one operation, whatever their parameters. */
export function createOperationFilter(operationId: string) {
  return { queryKey: [{ _id: operationId }] };
}

/** The counts behind the badges depend on every group, so they are always included. */
export async function invalidateGroups(
  queryClient: QueryClient,
  groups: QueryGroup[],
): Promise<void> {
  const operationIds: OperationId[] = [
    'getAccountCounts',
    ...groups.flatMap(group => QUERY_GROUPS[group]),
  ];
  await Promise.all(
    operationIds.map(id =>
      queryClient.invalidateQueries(createOperationFilter(id)),
    ),
  );
}
