import { del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/storageServices';
import { createFileStore } from './createFileStore';

/** Holds its files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export function createBrowserFileStore(): FileStore {
  return createFileStore(
    {
      getBlob: path => get(path),
      setBlob: (path, blob) => set(path, blob),
      removeBlob: path => del(path),
      listPaths: () => keys<string>(),
    },
    async fileName =>
      new Uint8Array(
        await (
          await fetch(`/assets/src/assets/fonts/${fileName}`)
        ).arrayBuffer(),
      ),
  );
}
