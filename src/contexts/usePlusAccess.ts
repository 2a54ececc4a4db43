import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { getAccountQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { ALL_GROUPS, invalidateGroups } from '../api/queryGroups';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { useStoredState } from './useStoredState';

const CLOCK_INTERVAL_MS = 30_000;
const booleanSchema = z.boolean();

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Also checks the device's clock, so that access ends while offline. */
export function useHasPlus(): boolean {
  const { hasAccess, accessEndsAt } = useAccount().subscription;
  return useSyncExternalStore(
    subscribeToClock,
    () =>
      hasAccess &&
      accessEndsAt !== null &&
      Date.now() < Date.parse(accessEndsAt),
  );
}

/** Refreshes the cache when Fanlight Plus starts, and empties it when Plus ends. */
export function usePlusCacheSync(): void {
  const queryClient = useQueryClient();
  const { fileCache } = useServices();
  const hasPlus = useHasPlus();
  const [hadPlus, setHadPlus] = useStoredState('hadPlus', booleanSchema);

  useEffect(() => {
    if (hadPlus === hasPlus) {
      return;
    }
    setHadPlus(hasPlus);
    if (hadPlus === true) {
      void queryClient.resetQueries({
        predicate: query =>
          !partialMatchKey(query.queryKey, getAccountQueryKey()),
      });
      void fileCache.clearFiles();
    } else if (hadPlus === false) {
      void invalidateGroups(queryClient, ALL_GROUPS);
    }
  }, [fileCache, hadPlus, hasPlus, queryClient, setHadPlus]);
}
