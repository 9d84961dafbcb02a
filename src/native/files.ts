import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { FileStore } from '../services/storageServices';

const STAGING_DIRECTORY = 'staging';

/** Restarts with the app, so a file that a killed write left in the staging directory is reused. */
let stagedFileCount = 0;

/** The iOS container moves on each update, so the result must never be stored. */
export function getAbsolutePath(path: string): string {
  // Paths also arrive in synced designs.
  if (
    path
      .split('/')
      .some(segment => segment === '' || segment === '.' || segment === '..')
  ) {
    throw new Error(
      `path=${JSON.stringify(path)} is not inside the data directory`,
    );
  }
  return `${DocumentDirectoryPath}/${path}`;
}

/** Returns the absolute path of `path`, once its parent directory exists. */
export async function prepareAbsolutePath(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export async function removeAbsolutePath(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/**
 * Android's write truncates the file first, so a kill would leave half of it; its move replaces the
 * destination in one step. The move of iOS refuses an existing destination, so iOS writes directly.
 */
async function replaceFile(
  path: string,
  contents: string,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  const absolutePath = await prepareAbsolutePath(path);
  if (Platform.OS === 'ios') {
    await writeFile(absolutePath, contents, encoding);
    return;
  }
  stagedFileCount += 1;
  const stagedPath = await prepareAbsolutePath(
    `${STAGING_DIRECTORY}/${stagedFileCount}`,
  );
  try {
    await writeFile(stagedPath, contents, encoding);
    await moveFile(stagedPath, absolutePath);
  } catch (error) {
    await removeAbsolutePath(stagedPath);
    throw error;
  }
}

export function createNativeFileStore(): FileStore {
  return {
    readBytes: async path =>
      fromBase64(await readFile(getAbsolutePath(path), 'base64')),
    readText: async path => readFile(getAbsolutePath(path), 'utf8'),
    writeBytes: (path, bytes) => replaceFile(path, toBase64(bytes), 'base64'),
    writeText: (path, text) => replaceFile(path, text, 'utf8'),
    // The library's own `ascii` encoding runs in JavaScript; `btoa` is native in Hermes.
    appendAscii: async (path, text) =>
      appendFile(await prepareAbsolutePath(path), btoa(text), 'base64'),
    hasFile: async path => exists(getAbsolutePath(path)),
    removePath: async path => removeAbsolutePath(getAbsolutePath(path)),
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return (await exists(absolutePath)) ? readdir(absolutePath) : [];
    },
    getUri: async path => `file://${getAbsolutePath(path)}`,
    readFontBytes: async fileName =>
      fromBase64(
        Platform.OS === 'ios'
          ? await readFile(`${MainBundlePath}/${fileName}`, 'base64')
          : await readFileAssets(`fonts/${fileName}`, 'base64'),
      ),
  };
}
