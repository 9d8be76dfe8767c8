import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import type { AssetReader } from '../../src/types/mediaWorker';
import type { AssetRangeReader } from '../../src/types/workerProtocol';
import { listAssetFiles } from '../worker/assetFiles';

function getAssetPath(name: string): string {
  const filePath = listAssetFiles().get(name);
  if (!filePath) throw new Error(`asset name=${name} is not in assets/ or generated/`);
  return filePath;
}

/** Reads the bundled assets from the repository, for scripts and tests. */
export const nodeAssets: AssetReader & AssetRangeReader = {
  getAssetUri: async (name) => `file://${getAssetPath(name)}`,
  readAsset: async (name) => readFileSync(getAssetPath(name), 'base64'),
  readAssetBytes: async (name) => new Uint8Array(readFileSync(getAssetPath(name))),
  getAssetByteCount: async (name) => statSync(getAssetPath(name)).size,
  readAssetRange: async (name, byteOffset, byteCount) => {
    const bytes = Buffer.alloc(byteCount);
    const fileDescriptor = openSync(getAssetPath(name), 'r');
    readSync(fileDescriptor, bytes, 0, byteCount, byteOffset);
    closeSync(fileDescriptor);
    return bytes.toString('base64');
  },
};
