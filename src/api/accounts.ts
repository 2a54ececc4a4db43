import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import {
  deleteAccountMutation,
  getAccountCountsOptions,
  getAccountOptions,
  getAccountQueryKey,
  getProfileOptions,
  requestDataExportMutation,
  updateAccountMutation,
} from './generated/@tanstack/react-query.gen';
import { useApiMutation } from './useApiMutation';

export function useAccountQuery() {
  return useQuery(getAccountOptions());
}

export function useAccountCounts() {
  return useQuery(getAccountCountsOptions()).data;
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useApiMutation(
    {
      ...updateAccountMutation(),
      scope: { id: 'account' },
      onSuccess: account =>
        queryClient.setQueryData(getAccountQueryKey(), account),
    },
    ['account', 'homes'],
  );
}

export function useRequestDataExport() {
  return useApiMutation(requestDataExportMutation(), []);
}

export function useDeleteAccount() {
  const { endSession } = useSession();
  return useApiMutation(
    { ...deleteAccountMutation(), onSuccess: endSession },
    [],
  );
}

export function useProfile(userId: string) {
  return useQuery(getProfileOptions({ path: { userId } }));
}
