/** Paths are relative to the app's data directory. Writing creates missing parent directories. */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it is missing. `text` must be ASCII. */
  appendAscii(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Removes a file or a directory tree; a missing path is no error. */
  removePath(path: string): Promise<void>;
  /** Returns the names of the entries; none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns a URI that an image component can load. */
  getUri(path: string): Promise<string>;
  /** Reads a font that is bundled with the app. */
  readFontBytes(fileName: string): Promise<Uint8Array>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  /** An empty `secret` is stored and read back as such: an open network has an empty password. */
  setSecret(key: string, secret: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  removeAllSecrets(): Promise<void>;
}
