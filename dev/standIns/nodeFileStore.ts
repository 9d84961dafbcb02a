import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FileStore } from '../../src/services/storageServices';
import { createFileStore } from './createFileStore';

const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');

/** Holds its files in memory, and reads the bundled fonts from the source tree. */
export function createNodeFileStore(): FileStore {
  const blobs = new Map<string, Blob>();
  return createFileStore(
    {
      getBlob: async filePath => blobs.get(filePath),
      async setBlob(filePath, blob) {
        blobs.set(filePath, blob);
      },
      async removeBlob(filePath) {
        blobs.delete(filePath);
      },
      listPaths: async () => [...blobs.keys()],
    },
    async fileName =>
      new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, fileName))),
  );
}
