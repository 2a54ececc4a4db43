import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { invalidateGroups, type QueryGroup } from './queryGroups';

export interface MutationState {
  isPending: boolean;
  error: unknown;
}

/**
 * A mutation that ignores `mutate` while one is in flight, and then refreshes `groups`.
 * A failure refreshes them too, because a refusal usually means that the screen is stale.
 */
export function useApiMutation<Data, Failure, Variables>(
  options: UseMutationOptions<Data, Failure, Variables>,
  groups: QueryGroup[],
) {
  const queryClient = useQueryClient();
  const isInFlight = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: () => {
      isInFlight.current = false;
      if (groups.length > 0) {
        void invalidateGroups(queryClient, groups);
      }
    },
  });

  const mutate: typeof mutation.mutate = (...mutateArguments) => {
    if (!isInFlight.current) {
      isInFlight.current = true;
      mutation.mutate(...mutateArguments);
    }
  };

  return { ...mutation, mutate };
}
