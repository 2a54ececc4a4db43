import {
  blockUserMutation,
  createReportMutation,
  listBlocksInfiniteOptions,
  unblockUserMutation,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import { ACTIVITY_GROUPS } from './queryGroups';
import { useApiMutation } from './useApiMutation';

export function useBlocks() {
  return usePagedQuery(listBlocksInfiniteOptions(), {});
}

export function useBlockUser() {
  return useApiMutation(blockUserMutation(), ACTIVITY_GROUPS);
}

export function useUnblockUser() {
  return useApiMutation(unblockUserMutation(), ACTIVITY_GROUPS);
}

export function useCreateReport() {
  return useApiMutation(createReportMutation(), []);
}
