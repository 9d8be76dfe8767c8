import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../constants/headSpace';
import type { RgbaImage } from '../../raster/image';
import { viewPackedPixels } from '../../raster/packedPixels';
import { rasterizeMesh, type SpanShader } from '../../raster/rasterize';

/** In texels; at most the padding of the generic atlas's tiles. */
const ISLAND_PADDING = 6;

/** The two atlases being painted, as packed pixels. */
export interface AtlasPair {
  ownHair: Int32Array;
  bare: Int32Array;
  /** 1 for each texel that has been painted. */
  isPainted: Uint8Array;
}

export interface AtlasMesh {
  uvs: Float32Array;
  indices: Uint16Array;
  attributes: Float32Array;
}

export function createAtlasPair(genericAtlas: RgbaImage): AtlasPair {
  const pixels = viewPackedPixels(genericAtlas.data);
  return {
    ownHair: pixels.slice(),
    bare: pixels.slice(),
    isPainted: new Uint8Array(pixels.length),
  };
}

export function viewAtlasImage({ buffer }: Int32Array): RgbaImage {
  return { data: new Uint8ClampedArray(buffer), width: ATLAS_SIZE, height: ATLAS_HEIGHT };
}

export function rasterizeAtlas(
  { uvs, indices, attributes }: AtlasMesh,
  shadeSpan: SpanShader,
): void {
  const points = new Float32Array(uvs.length);
  for (let offset = 0; offset < uvs.length; offset += 2) {
    points[offset] = uvs[offset] * ATLAS_SIZE - 0.5;
    points[offset + 1] = uvs[offset + 1] * ATLAS_HEIGHT - 0.5;
  }
  rasterizeMesh({ points, indices, attributes }, ATLAS_SIZE, ATLAS_HEIGHT, shadeSpan);
}

/** Copies `source` to the unpainted texels that follow it at intervals of `stride`. */
function extendTexel(
  { ownHair, bare, isPainted }: AtlasPair,
  source: number,
  stride: number,
): void {
  for (let step = 1, texel = source + stride; step <= ISLAND_PADDING; step++, texel += stride) {
    if (texel < 0 || texel >= isPainted.length || isPainted[texel] === 1) return;
    ownHair[texel] = ownHair[source];
    bare[texel] = bare[source];
  }
}

/** Extends the painted texels along both axes, so that filtering at an island's edge is clean. */
export function padIslands(atlases: AtlasPair): void {
  const { isPainted } = atlases;
  // Four texels per word skip the islands' interiors and the empty space quickly.
  const words = new Int32Array(isPainted.buffer);
  const rowLength = ATLAS_SIZE / 4;
  for (let word = rowLength; word < words.length - rowLength; word++) {
    if (words[word] === 0) continue;
    const neighbors =
      words[word - 1] & words[word + 1] & words[word - rowLength] & words[word + rowLength];
    if ((words[word] & neighbors) === 0x01010101) continue;
    for (let texel = word * 4; texel < word * 4 + 4; texel++) {
      if (isPainted[texel] === 0) continue;
      for (const stride of [-1, 1, -ATLAS_SIZE, ATLAS_SIZE]) extendTexel(atlases, texel, stride);
    }
  }
}
