import { getBundledAsset } from '../../src/services/mediaWorker/bundledAssets';
import type { Base64 } from '../../src/types/binary';
import type { AssetReader } from '../../src/types/mediaWorker';
import type { AssetRangeReader } from '../../src/types/workerProtocol';

const blobsByName = new Map<string, Blob>();

export async function fetchAssetBlob(name: string): Promise<Blob> {
  let blob = blobsByName.get(name);
  if (!blob) {
    const response = await fetch(getBundledAsset(name).uri);
    if (!response.ok) throw new Error(`asset name=${name} returned status=${response.status}`);
    blob = await response.blob();
    blobsByName.set(name, blob);
  }
  return blob;
}

export function readBlobAsBase64(blob: Blob): Promise<Base64> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve((reader.result as string).split(',')[1]);
    reader.onerror = (): void => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserAssets: AssetReader & AssetRangeReader = {
  getAssetUri: async (name) => getBundledAsset(name).uri,
  readAsset: async (name) => readBlobAsBase64(await fetchAssetBlob(name)),
  readAssetBytes: async (name) => new Uint8Array(await (await fetchAssetBlob(name)).arrayBuffer()),
  getAssetByteCount: async (name) => (await fetchAssetBlob(name)).size,
  readAssetRange: async (name, byteOffset, byteCount) =>
    readBlobAsBase64((await fetchAssetBlob(name)).slice(byteOffset, byteOffset + byteCount)),
};
