import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/storageServices';

/** The format version of every persisted slice. A change of format adds a migration here. */
const STORED_STATE_VERSION = 1;

const ARCHIVE_KEY_PREFIX = 'backup:';

const envelopeSchema = z.object({
  _persist: z.object({ version: z.literal(STORED_STATE_VERSION) }),
});

function getStorageKey(sliceName: string): string {
  return `persist:${sliceName}`;
}

/** Resolves undefined when nothing is stored. Rejects when the value is unreadable or invalid. */
export async function readStoredSlice(
  storage: KeyValueStorage,
  sliceName: string,
  schema: z.ZodObject,
): Promise<object | undefined> {
  const storedText = await storage.getItem(getStorageKey(sliceName));
  if (storedText === null) {
    return undefined;
  }
  // redux-persist serialises each key of the slice separately.
  const fields = z.record(z.string(), z.string()).parse(JSON.parse(storedText));
  const state = Object.fromEntries(
    Object.entries(fields).map(([key, text]) => [key, JSON.parse(text)]),
  );
  envelopeSchema.parse(state);
  return schema.parse(state);
}

/** Moves an invalid value to a backup key, so that starting afresh destroys nothing. */
export async function archiveStoredSlice(
  storage: KeyValueStorage,
  sliceName: string,
): Promise<void> {
  const storageKey = getStorageKey(sliceName);
  const storedText = await storage.getItem(storageKey);
  if (storedText !== null) {
    await storage.setItem(
      `${ARCHIVE_KEY_PREFIX}${sliceName}:${Date.now()}`,
      storedText,
    );
    await storage.removeItem(storageKey);
  }
}

/** Returns the text of every value that `archiveStoredSlice` has set aside. */
export async function readArchivedSlices(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  return Promise.all(
    keys
      .filter(key => key.startsWith(ARCHIVE_KEY_PREFIX))
      .map(key => storage.getItem(key)),
  );
}

interface PersistOptions {
  sliceName: string;
  schema: z.ZodObject;
  storage: KeyValueStorage;
  /** Already read and validated: redux-persist would overwrite a value that it failed to read. */
  storedState: object | undefined;
  onWriteError(): void;
}

export function persistSlice(
  reducer: Reducer,
  { sliceName, schema, storage, storedState, onWriteError }: PersistOptions,
): Reducer {
  return persistReducer(
    {
      key: sliceName,
      version: STORED_STATE_VERSION,
      storage,
      whitelist: Object.keys(schema.shape),
      timeout: 0,
      getStoredState: async () => storedState as PersistedState,
      writeFailHandler: onWriteError,
    },
    reducer,
  );
}
