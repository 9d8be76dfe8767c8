import { decodeBase64 } from './base64';
import { hostAssets } from './hostChannel';

/** In base64, a range of this size fills three frames. */
const RANGE_BYTE_COUNT = 432 * 1024;
/** Overlaps the host's reads with decoding here, without saturating the host's thread. */
const CONCURRENT_RANGE_COUNT = 3;

/** Transfers the bundled file `<name>.bin` from the host. The result is not cached. */
export async function loadAsset(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await hostAssets.getAssetByteCount(name));
  let nextByteOffset = 0;

  async function transferRanges(): Promise<void> {
    while (nextByteOffset < bytes.length) {
      const byteOffset = nextByteOffset;
      const byteCount = Math.min(RANGE_BYTE_COUNT, bytes.length - byteOffset);
      nextByteOffset += byteCount;
      const data = await hostAssets.readAssetRange(name, byteOffset, byteCount);
      bytes.set(decodeBase64(data), byteOffset);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_RANGE_COUNT }, transferRanges));
  return bytes;
}

/** Returns a blob URL of the JavaScript in asset `name`. The page's CSP allows it as a script. */
export async function createScriptUrl(name: string): Promise<string> {
  return URL.createObjectURL(new Blob([await loadAsset(name)], { type: 'text/javascript' }));
}

/** Evaluates the classic script in asset `name` in the global scope. */
export async function loadScriptAsset(name: string): Promise<void> {
  const script = document.createElement('script');
  script.src = await createScriptUrl(name);
  try {
    await new Promise((resolve, reject) => {
      script.onload = resolve;
      script.onerror = (): void => reject(new Error(`script asset name=${name} failed to load`));
      document.head.append(script);
    });
  } finally {
    URL.revokeObjectURL(script.src);
    script.remove();
  }
}
