import { toByteArray } from 'base64-js';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { keyValueStorage } from '../../src/services/device/keyValueStorage';
import type { Base64 } from '../../src/types/binary';
import type { AppStorage } from '../../src/types/storage';
import { readBlobAsBase64 } from './browserAssets';

const fileStore = createStore('facelet', 'files');
const objectUrls = new Map<string, string>();

async function readFileBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, fileStore);
  if (!bytes) throw new Error(`No file at path=${path}`);
  return bytes;
}

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function writeFile(path: string, data: Base64, prefix = new Uint8Array()): Promise<void> {
  const suffix = toByteArray(data);
  const bytes = new Uint8Array(prefix.length + suffix.length);
  bytes.set(prefix);
  bytes.set(suffix, prefix.length);
  await set(path, bytes, fileStore);
  revokeObjectUrl(path);
}

async function listFiles(directory: string): Promise<string[]> {
  return (await keys<string>(fileStore)).filter((path) => path.startsWith(`${directory}/`));
}

/** Keeps files in IndexedDB, keyed by path. */
export const browserStorage: AppStorage = {
  ...keyValueStorage,
  listFiles,
  readFileBytes,
  writeFile,
  hasFile: async (path) => (await get(path, fileStore)) !== undefined,
  readFile: async (path) => readBlobAsBase64(new Blob([await readFileBytes(path)])),
  appendFile: async (path, data) => writeFile(path, data, await readFileBytes(path)),

  async removePath(path) {
    const paths = [path, ...(await listFiles(path))];
    await delMany(paths, fileStore);
    paths.forEach(revokeObjectUrl);
  },

  async getFileUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([await readFileBytes(path)]));
    objectUrls.set(path, url);
    return url;
  },
};
