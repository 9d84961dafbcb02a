import type {
  Keychain,
  KeyValueStorage,
} from '../../src/services/storageServices';

/** The part of the browser's `localStorage` that the stand-ins use. */
type SyncStorage = Pick<
  Storage,
  'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'
>;

const SECRETS_KEY = 'keychain';

export function createMemoryStorage(): SyncStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    key: index => [...items.keys()][index] ?? null,
    get length() {
      return items.size;
    },
  };
}

export function createKeyValueStorage(storage: SyncStorage): KeyValueStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
    getAllKeys: async () =>
      Array.from({ length: storage.length }, (_, index) =>
        storage.key(index),
      ).filter(key => key !== null),
  };
}

export function createKeychain(storage: SyncStorage): Keychain {
  const readSecrets = (): Record<string, string> =>
    JSON.parse(storage.getItem(SECRETS_KEY) ?? '{}');
  const writeSecret = (key: string, secret: string | undefined) =>
    storage.setItem(
      SECRETS_KEY,
      JSON.stringify({ ...readSecrets(), [key]: secret }),
    );
  return {
    getSecret: async key => readSecrets()[key] ?? null,
    setSecret: async (key, secret) => writeSecret(key, secret),
    removeSecret: async key => writeSecret(key, undefined),
    removeAllSecrets: async () => storage.removeItem(SECRETS_KEY),
  };
}

/** Returns the entries in the form that redux-persist stores. */
export function toStorageEntries(storedState: Record<string, object>) {
  return Object.entries(storedState).map(([sliceName, state]) => {
    const fields = Object.entries({
      ...state,
      _persist: { version: 1, rehydrated: true },
    }).map(([key, value]) => [key, JSON.stringify(value)]);
    return {
      name: `persist:${sliceName}`,
      value: JSON.stringify(Object.fromEntries(fields)),
    };
  });
}
