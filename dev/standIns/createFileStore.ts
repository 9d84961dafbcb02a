import type { FileStore } from '../../src/services/storageServices';

/** A flat map from a file's path to its bytes. */
export interface BlobStorage {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  removeBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

/** Builds the file stand-in of the preview, the tests and the command-line tools. */
export function createFileStore(
  storage: BlobStorage,
  readFontBytes: FileStore['readFontBytes'],
): FileStore {
  async function readBlob(path: string): Promise<Blob> {
    const blob = await storage.getBlob(path);
    if (!blob) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return blob;
  }

  async function listDescendants(path: string): Promise<string[]> {
    return (await storage.listPaths()).filter(candidate =>
      candidate.startsWith(`${path}/`),
    );
  }

  return {
    readBytes: async path =>
      new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    readText: async path => (await readBlob(path)).text(),
    writeBytes: (path, bytes) =>
      storage.setBlob(path, new Blob([bytes.slice()])),
    writeText: (path, text) => storage.setBlob(path, new Blob([text])),
    appendAscii: async (path, text) =>
      storage.setBlob(
        path,
        new Blob([(await storage.getBlob(path)) ?? '', text]),
      ),
    hasFile: async path => (await storage.getBlob(path)) !== undefined,
    async removePath(path) {
      await Promise.all(
        [path, ...(await listDescendants(path))].map(storage.removeBlob),
      );
    },
    async listDirectory(path) {
      const names = (await listDescendants(path)).map(
        descendant => descendant.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    getUri: async path => URL.createObjectURL(await readBlob(path)),
    readFontBytes,
  };
}
