import {
  createMarkMutation,
  disputeMarkMutation,
  retractMarkMutation,
} from './generated/@tanstack/react-query.gen';
import { ACTIVITY_GROUPS, ALL_GROUPS } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export function useCreateMark() {
  return useApiMutation(createMarkMutation(), ALL_GROUPS);
}

export function useRetractMark() {
  return useApiMutation(retractMarkMutation(), ACTIVITY_GROUPS);
}

export function useDisputeMark() {
  return useApiMutation(disputeMarkMutation(), ['account', 'offers']);
}
