import type { Base64 } from './binary';

/** Key-value records and files. Every `path` is relative to the app's directory and uses `/`. */
export interface AppStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order; null for a missing key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;

  /** Returns the paths of all files under `directory`, recursively; empty if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  readFile(path: string): Promise<Base64>;
  readFileBytes(path: string): Promise<Uint8Array>;
  /** Creates or replaces the file and creates its parent directories. */
  writeFile(path: string, data: Base64): Promise<void>;
  /** Appends to a file that `writeFile` created. */
  appendFile(path: string, data: Base64): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns a URI that images, players, textures and the share sheet can load. */
  getFileUri(path: string): Promise<string>;
}

export interface FileWrite {
  path: string;
  data: Base64;
}
