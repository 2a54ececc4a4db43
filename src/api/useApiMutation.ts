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
 * A mutation that refreshes `groups` afterwards, also on failure, because a refusal usually
 * means that the screen is stale. While one call is in flight another is ignored, unless
 * `options.scope` is set, which queues it.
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
    if (!isInFlight.current || options.scope) {
      isInFlight.current = true;
      mutation.mutate(...mutateArguments);
    }
  };

  return { ...mutation, mutate };
}
