import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import type { AssetReader } from '../../types/mediaWorker';
import type { AssetRangeReader } from '../../types/workerProtocol';
import { getBundledAsset } from '../mediaWorker/bundledAssets';

/** In a release build `downloadAsync` uses no network: on Android it copies a raw resource. */
async function getAssetUri(name: string): Promise<string> {
  const { localUri } = await getBundledAsset(name).downloadAsync();
  if (localUri === null) throw new Error(`asset name=${name} has no localUri`);
  return localUri;
}

export const deviceAssets: AssetReader & AssetRangeReader = {
  getAssetUri,
  readAsset: async (name) => new File(await getAssetUri(name)).base64(),
  readAssetBytes: async (name) => new File(await getAssetUri(name)).bytes(),
  getAssetByteCount: async (name) => new File(await getAssetUri(name)).size,
  // Only the legacy API reads a range as base64 natively; `File.slice` reads the whole file.
  readAssetRange: async (name, position, length) =>
    readAsStringAsync(await getAssetUri(name), { encoding: 'base64', position, length }),
};
