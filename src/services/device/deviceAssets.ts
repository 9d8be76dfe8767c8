import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import type { AssetReader } from '../../types/mediaWorker';
import type { AssetRangeReader } from '../../types/workerProtocol';
import { logError } from '../common/logger';
import { getBundledAsset } from '../mediaWorker/bundledAssets';

/** The result of the latest `getAssetUri` call for each asset name. */
const assetUris = new Map<string, Promise<string>>();

/** In a release build `downloadAsync` uses no network: on Android it copies a raw resource. */
async function downloadAsset(name: string): Promise<string> {
  const { localUri } = await getBundledAsset(name).downloadAsync();
  if (localUri === null) throw new Error(`asset name=${name} has no localUri`);
  return localUri;
}

/**
 * Downloads an asset once, and again only if the system has purged the cache directory. On Android
 * each download hashes the whole copy, and rewrites one that a concurrent download is still writing.
 */
function getAssetUri(name: string): Promise<string> {
  const uri = Promise.resolve(assetUris.get(name))
    .catch((error: unknown) => logError('downloadAsset', error))
    .then((knownUri) => (knownUri && new File(knownUri).exists ? knownUri : downloadAsset(name)));
  assetUris.set(name, uri);
  return uri;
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
