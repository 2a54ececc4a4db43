import type { KeyValueStorage, Unsubscribe } from './deviceServices';

const KEY_PREFIX = 'account:';

async function listAccountKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

export async function deleteAccountData(
  storage: KeyValueStorage,
): Promise<void> {
  await Promise.all(
    (await listAccountKeys(storage)).map(key => storage.removeItem(key)),
  );
}

/** The signed-in account's cache and drafts. Reads are from memory, and writes go through to the device. */
export class AccountStorage {
  private readonly listeners = new Set<() => void>();
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly values: Map<string, string | null>,
  ) {}

  static async load(storage: KeyValueStorage): Promise<AccountStorage> {
    const keys = await listAccountKeys(storage);
    const entries = await Promise.all(
      keys.map(async key => [key, await storage.getItem(key)] as const),
    );
    return new AccountStorage(storage, new Map(entries));
  }

  getItem(key: string): string | null {
    return this.values.get(KEY_PREFIX + key) ?? null;
  }

  async setItem(key: string, value: string | null): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const storageKey = KEY_PREFIX + key;
    this.values.set(storageKey, value);
    this.listeners.forEach(listener => listener());
    await (value === null
      ? this.storage.removeItem(storageKey)
      : this.storage.setItem(storageKey, value));
  }

  removeItem(key: string): Promise<void> {
    return this.setItem(key, null);
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Ignores later writes, such as a throttled cache write that is due after sign-out. */
  close(): void {
    this.isClosed = true;
  }
}
