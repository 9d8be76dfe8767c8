import { loadAsset } from '../support/assets';

/** Returns the content of the gzip file in asset `name`. */
export async function loadCompressedAsset(name: string): Promise<ArrayBuffer> {
  const stream = new Blob([await loadAsset(name)]).stream();
  return new Response(stream.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}
