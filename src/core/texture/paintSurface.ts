import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../constants/headSpace';
import { sampleFrame } from '../analysis/viewFrame';
import { smoothstep } from '../math';
import type { PhotoCamera } from '../mesh/photoCamera';
import { sampleImage, type RgbaImage } from '../raster/image';
import { rasterizeMesh } from '../raster/rasterize';
import { TILE_MASK, TILE_SIZE } from './detailTiles';
import type { PhotoMasks } from './photoMasks';

/** Offsets within the attributes of one vertex. Colours take three values. */
export const ATTRIBUTE = {
  viewX: 0,
  viewY: 1,
  photoWeight: 2,
  gain: 3,
  skinColor: 4,
  skinContrast: 7,
  hairColor: 8,
  hairCoverage: 11,
  strandColumn: 12,
  strandRow: 13,
} as const;

export const ATTRIBUTE_COUNT = 14;

/** Added to the hair colour before the strands modulate it, so that black hair shows them too. */
const STRAND_SHEEN = 14;

/** The two RGBA atlases being painted. */
export interface AtlasPair {
  ownHair: Uint8ClampedArray;
  bare: Uint8ClampedArray;
  /** 1 for each texel that has been painted. */
  isPainted: Uint8Array;
}

export interface AtlasMesh {
  uvs: Float32Array;
  indices: Uint16Array;
  /** `ATTRIBUTE_COUNT` values per vertex. */
  attributes: Float32Array;
}

export interface PaintSources {
  photo: RgbaImage;
  camera: PhotoCamera;
  masks: PhotoMasks;
  skinTile: Float32Array;
  strandTile: Float32Array;
  strandContrast: number;
}

export function mapUvsToTexels(uvs: Float32Array): Float32Array {
  return uvs.map((value, index) => value * (index % 2 ? ATLAS_HEIGHT : ATLAS_SIZE) - 0.5);
}

function sampleStrands(tile: Float32Array, column: number, row: number): number {
  const rowStart = (row & TILE_MASK) * TILE_SIZE;
  const left = tile[rowStart + (column & TILE_MASK)];
  return left + (tile[rowStart + ((column + 1) & TILE_MASK)] - left) * (column - (column | 0));
}

/** Paints triangles into both atlases in three layers: skin, strands (own hair only), the photo. */
export function paintSurface(
  { ownHair, bare, isPainted }: AtlasPair,
  { photo, camera, masks, skinTile, strandTile, strandContrast }: PaintSources,
  mesh: AtlasMesh,
): void {
  const { origin, axisX } = camera;
  const photoColor = new Float64Array(3);
  const points = mapUvsToTexels(mesh.uvs);
  rasterizeMesh({ ...mesh, points }, ATLAS_SIZE, ATLAS_HEIGHT, (start, end, values, steps) => {
    const skinRowStart = ((start / ATLAS_SIZE) & TILE_MASK) * TILE_SIZE;
    for (let texel = start; texel < end; texel++) {
      let ownWeight = 0;
      let bareWeight = 0;
      if (values[ATTRIBUTE.photoWeight] > 0.004) {
        const x = values[ATTRIBUTE.viewX];
        const y = values[ATTRIBUTE.viewY];
        ownWeight = values[ATTRIBUTE.photoWeight] * sampleFrame(masks.ownHair, x, y);
        bareWeight = values[ATTRIBUTE.photoWeight] * sampleFrame(masks.bare, x, y);
        const photoX = origin.x + axisX.x * x + axisX.y * y;
        sampleImage(photo, photoX, origin.y + axisX.y * x - axisX.x * y, photoColor);
      }
      let strand = 0;
      let hairWeight = 0;
      if (values[ATTRIBUTE.hairCoverage] > 0.02) {
        const coverage = values[ATTRIBUTE.hairCoverage];
        strand = sampleStrands(
          strandTile,
          values[ATTRIBUTE.strandColumn],
          values[ATTRIBUTE.strandRow],
        );
        hairWeight = smoothstep(0.05, 0.9, coverage - 0.7 * strand * coverage * (1 - coverage));
      }
      const skinFactor =
        1 + values[ATTRIBUTE.skinContrast] * skinTile[skinRowStart + (texel & TILE_MASK)];
      for (let channel = 0; channel < 3; channel++) {
        const photographed = photoColor[channel] * values[ATTRIBUTE.gain];
        const skin = values[ATTRIBUTE.skinColor + channel] * skinFactor;
        const hairBase = values[ATTRIBUTE.hairColor + channel];
        const hair = hairBase + (hairBase + STRAND_SHEEN) * strand * strandContrast;
        const synthesized = skin + (hair - skin) * hairWeight;
        bare[texel * 4 + channel] = skin + (photographed - skin) * bareWeight;
        ownHair[texel * 4 + channel] = synthesized + (photographed - synthesized) * ownWeight;
      }
      isPainted[texel] = 1;
      for (let index = 0; index < ATTRIBUTE_COUNT; index++) values[index] += steps[index];
    }
  });
}

/** Extends the painted texels by `width` texels, so that filtering at an island's edge is clean. */
export function padIslands({ ownHair, bare, isPainted }: AtlasPair, width: number): void {
  const [ownTexels, bareTexels] = [ownHair, bare].map(({ buffer }) => new Uint32Array(buffer));
  // `isPainted` becomes 1 plus the Manhattan distance to the source texel.
  for (const step of [1, -1]) {
    for (let index = ATLAS_SIZE; index < isPainted.length; index++) {
      const texel = step > 0 ? index : isPainted.length - 1 - index;
      if (isPainted[texel] === 1) continue;
      for (let stride = 1; stride <= ATLAS_SIZE; stride *= ATLAS_SIZE) {
        const neighbor = texel - step * stride;
        const distance = isPainted[neighbor];
        if (distance === 0 || distance >= (isPainted[texel] || width + 2) - 1) continue;
        isPainted[texel] = distance + 1;
        ownTexels[texel] = ownTexels[neighbor];
        bareTexels[texel] = bareTexels[neighbor];
      }
    }
  }
}
