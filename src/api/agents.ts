import { useQuery } from '@tanstack/react-query';

import {
  acceptInviteMutation,
  declineInviteMutation,
  inviteAgentMutation,
  listHomeInvitesOptions,
  listPendingInvitesOptions,
  resignAsAgentMutation,
  revokeInviteMutation,
} from './generated/@tanstack/react-query.gen';
import type { InviteAction } from './generated/types.gen';
import { ALL_GROUPS } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export function usePendingInvites() {
  return useQuery(listPendingInvitesOptions());
}

/** The home's invites, newest first. */
export function useHomeInvites(homeId: string) {
  return useQuery(listHomeInvitesOptions({ path: { homeId } }));
}

export function useInviteAgent() {
  return useApiMutation(inviteAgentMutation(), ['agents']);
}

export function useInviteAction(action: InviteAction) {
  const createOptions = {
    accept: acceptInviteMutation,
    decline: declineInviteMutation,
    revoke: revokeInviteMutation,
    resign: resignAsAgentMutation,
  }[action];
  return useApiMutation(createOptions(), ALL_GROUPS);
}
