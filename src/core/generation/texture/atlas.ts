import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../constants/headSpace';
import type { HeadAsset } from '../../mesh/headAsset';
import type { RgbaImage } from '../../raster/image';
import { viewPackedPixels } from '../../raster/packedPixels';
import { rasterizeMesh, type SpanShader } from '../../raster/rasterize';

/** In texels; at most the padding of the generic atlas's tiles. */
const ISLAND_PADDING = 6;

/** The atlas being painted, as packed pixels. */
export interface Atlas {
  pixels: Int32Array;
  /** 1 for each texel that has been painted. */
  isPainted: Uint8Array;
}

export interface AtlasMesh {
  uvs: Float32Array;
  indices: Uint16Array;
  attributes: Float32Array;
}

export function createAtlas(genericAtlas: RgbaImage): Atlas {
  const pixels = viewPackedPixels(genericAtlas.data);
  return {
    pixels: pixels.slice(),
    isPainted: new Uint8Array(pixels.length),
  };
}

export function viewAtlasImage({ buffer }: Int32Array): RgbaImage {
  return { data: new Uint8ClampedArray(buffer), width: ATLAS_SIZE, height: ATLAS_HEIGHT };
}

function rasterizeAtlas({ uvs, indices, attributes }: AtlasMesh, shadeSpan: SpanShader): void {
  const points = new Float32Array(uvs.length);
  for (let offset = 0; offset < uvs.length; offset += 2) {
    points[offset] = uvs[offset] * ATLAS_SIZE - 0.5;
    points[offset + 1] = uvs[offset + 1] * ATLAS_HEIGHT - 0.5;
  }
  rasterizeMesh({ points, indices, attributes }, ATLAS_SIZE, ATLAS_HEIGHT, shadeSpan);
}

/** Paints `mesh` with each of `layers` in turn, and marks its texels for `padIslands`. */
export function paintLayers({ isPainted }: Atlas, mesh: AtlasMesh, layers: SpanShader[]): void {
  rasterizeAtlas(mesh, (start, end, values, steps) => {
    for (let index = 0; index < layers.length; index++) layers[index](start, end, values, steps);
    for (let texel = start; texel < end; texel++) isPainted[texel] = 1;
  });
}

/** Returns the indices of the triangles that belong to `part`, a value of `HEAD_PART`. */
export function selectPartIndices({ indices, parts }: HeadAsset, part: number): Uint16Array {
  const selected = new Uint16Array(indices.length);
  let count = 0;
  for (let index = 0; index < indices.length; index++) {
    if (parts[indices[index]] === part) selected[count++] = indices[index];
  }
  return selected.subarray(0, count);
}

/** Copies `source` to the unpainted texels that follow it at intervals of `stride`. */
function extendTexel({ pixels, isPainted }: Atlas, source: number, stride: number): void {
  for (let step = 1, texel = source + stride; step <= ISLAND_PADDING; step++, texel += stride) {
    if (texel < 0 || texel >= isPainted.length || isPainted[texel] === 1) return;
    pixels[texel] = pixels[source];
  }
}

/** Extends the painted texels along both axes, so that filtering at an island's edge is clean. */
export function padIslands(atlas: Atlas): void {
  const { isPainted } = atlas;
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
      for (const stride of [-1, 1, -ATLAS_SIZE, ATLAS_SIZE]) extendTexel(atlas, texel, stride);
    }
  }
}
