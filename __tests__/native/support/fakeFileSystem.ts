/** An in-memory @dr.pogodin/react-native-fs that fails where its Kotlin and Objective-C sources do. */
import { Platform } from 'react-native';

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const MainBundlePath = '/bundle';

export const fileSystem = {
  /** By absolute path; Android's assets are under `assets:`. */
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** A write then stores half of its bytes and rejects. */
  isFull: false,
};

export function resetFileSystem() {
  fileSystem.files.clear();
  fileSystem.directories = new Set([
    DocumentDirectoryPath,
    CachesDirectoryPath,
  ]);
  fileSystem.isFull = false;
}

function toBufferEncoding(encoding) {
  return encoding === 'ascii' ? 'latin1' : encoding ?? 'utf8';
}

function getFile(path) {
  const bytes = fileSystem.files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: ${path}`);
  }
  return bytes;
}

function setFile(path, bytes) {
  if (!fileSystem.directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: ${path}`);
  }
  fileSystem.files.set(path, bytes);
}

function listDescendants(path) {
  return [...fileSystem.files.keys(), ...fileSystem.directories].filter(entry =>
    entry.startsWith(`${path}/`),
  );
}

async function assertExists(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function exists(path) {
  return fileSystem.files.has(path) || fileSystem.directories.has(path);
}

export async function mkdir(path) {
  for (let end = path.length; end > 0; end = path.lastIndexOf('/', end - 1)) {
    fileSystem.directories.add(path.slice(0, end));
  }
}

export async function writeFile(path, contents, encoding?) {
  const bytes = Buffer.from(contents, toBufferEncoding(encoding));
  setFile(
    path,
    fileSystem.isFull ? bytes.subarray(0, bytes.length / 2) : bytes,
  );
  if (fileSystem.isFull) {
    throw new Error('ENOSPC');
  }
}

export async function appendFile(path, contents, encoding?) {
  const previous = fileSystem.files.get(path) ?? Buffer.alloc(0);
  setFile(
    path,
    Buffer.concat([
      previous,
      Buffer.from(contents, toBufferEncoding(encoding)),
    ]),
  );
}

export async function readFile(path, encoding?) {
  return getFile(path).toString(toBufferEncoding(encoding));
}

export async function readFileAssets(path, encoding?) {
  return readFile(`assets:${path}`, encoding);
}

export async function read(path, length, position, encoding?) {
  const bytes = getFile(path);
  if (position >= bytes.length) {
    // Android passes the stream's -1 on as a length.
    throw new Error('Negative length');
  }
  return bytes.toString(
    toBufferEncoding(encoding),
    position,
    position + length,
  );
}

export async function stat(path) {
  return { path, size: getFile(path).length };
}

export async function copyFile(from, into) {
  if (Platform.OS === 'ios' && (await exists(into))) {
    throw new Error(`EEXIST: ${into}`);
  }
  setFile(into, getFile(from));
}

export async function moveFile(from, into) {
  await copyFile(from, into);
  fileSystem.files.delete(from);
}

export async function readdir(path) {
  await assertExists(path);
  return listDescendants(path)
    .map(entry => entry.slice(path.length + 1))
    .filter(name => !name.includes('/'));
}

export async function unlink(path) {
  await assertExists(path);
  for (const entry of [path, ...listDescendants(path)]) {
    fileSystem.files.delete(entry);
    fileSystem.directories.delete(entry);
  }
}
