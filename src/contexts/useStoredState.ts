import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { z } from 'zod';

import { useSession } from './SessionContext';

/** State that is shared by `key`, survives a restart, and is deleted at sign-out. Null deletes it. */
export function useStoredState<Value>(key: string, schema: z.ZodType<Value>) {
  const { accountStorage } = useSession();
  const json = useSyncExternalStore(accountStorage.subscribe, () =>
    accountStorage.getItem(key),
  );
  const value = useMemo(
    () => (json === null ? undefined : schema.safeParse(JSON.parse(json)).data),
    [json, schema],
  );
  const setValue = useCallback(
    (nextValue: Value | null) =>
      void accountStorage.setItem(
        key,
        nextValue === null ? null : JSON.stringify(nextValue),
      ),
    [accountStorage, key],
  );
  return [value, setValue] as const;
}
