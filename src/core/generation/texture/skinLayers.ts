import { ATLAS_SIZE } from '../../../constants/headSpace';
import { sampleField } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { packPixel, samplePixels, viewPackedPixels } from '../../raster/packedPixels';
import type { SpanShader } from '../../raster/rasterize';
import { TILE_MASK, TILE_SIZE, type DetailTiles } from './detailTiles';
import type { PhotoWeights } from './photoWeights';
import type { SkinFill } from './skinFill';
import { SKIN_GRID_SIZE, TEXELS_PER_CELL } from './skinGrid';

/** Offsets within the attributes of one vertex. */
export const SKIN_ATTRIBUTE = { photoX: 0, photoY: 1, tileColumn: 2, tileRow: 3, count: 4 };

/** What each texel of the atlas's top square shows. */
export interface SkinTexels {
  /** Packed pixels of the photo. */
  photoPixels: Int32Array;
  tileCells: Uint16Array;
}

/** Returns the shader that writes `texels` from the attributes of `SKIN_ATTRIBUTE`. */
export function createProjectionLayer(
  photo: RgbaImage,
  { photoPixels, tileCells }: SkinTexels,
): SpanShader {
  const { photoX, photoY, tileColumn, tileRow } = SKIN_ATTRIBUTE;
  const source = viewPackedPixels(photo.data);
  const size = photo.width;
  // Fixed point, in 1/256 of a pixel.
  const scale = size * 256;
  return (start, end, values, steps) => {
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const x = (values[photoX] + steps[photoX] * step) * scale - 128;
      const y = (values[photoY] + steps[photoY] * step) * scale - 128;
      photoPixels[texel] = samplePixels(source, size, x | 0, y | 0);
      tileCells[texel] =
        ((values[tileRow] + steps[tileRow] * step) & TILE_MASK) * TILE_SIZE +
        ((values[tileColumn] + steps[tileColumn] * step) & TILE_MASK);
    }
  };
}

/** Writes to `pixels` the weighted sum of the photo, its mirror image and the detailed fill. */
export function composeSkin(
  pixels: Int32Array,
  { photoPixels, tileCells }: SkinTexels,
  weights: PhotoWeights,
  { colors, contrasts, beardWeights, mirrorGains }: SkinFill,
  tiles: DetailTiles,
): void {
  const fields = [weights.own, weights.mirror, ...colors];
  const rows = fields.map(() => new Float32Array(SKIN_GRID_SIZE + 1));
  const [ownRow, mirrorRow, redRow, greenRow, blueRow] = rows;
  const [redGains, greenGains, blueGains] = mirrorGains;
  for (let row = 0; row < ATLAS_SIZE; row++) {
    const gridY = (row + 0.5) / TEXELS_PER_CELL - 0.5;
    fields.forEach((field, index) => {
      for (let column = 0; column <= SKIN_GRID_SIZE; column++)
        rows[index][column] = sampleField(field, SKIN_GRID_SIZE, column, gridY);
    });
    for (let column = 0, texel = row * ATLAS_SIZE; column < ATLAS_SIZE; column++, texel++) {
      const ownPixel = photoPixels[texel];
      if (ownPixel === 0) continue;
      const gridX = (column + 0.5) / TEXELS_PER_CELL - 0.5;
      const left = gridX | 0;
      const ratio = gridX - left;
      const own = interpolateRow(ownRow, left, ratio);
      if (own >= 1) {
        pixels[texel] = ownPixel;
        continue;
      }
      const cell =
        ((row / TEXELS_PER_CELL) | 0) * SKIN_GRID_SIZE + ((column / TEXELS_PER_CELL) | 0);
      const mirror = interpolateRow(mirrorRow, left, ratio);
      const mirrorPixel = photoPixels[texel ^ (ATLAS_SIZE - 1)] || ownPixel;
      const skinDetail = tiles.skin[tileCells[texel]];
      const detail = skinDetail + (tiles.beard[tileCells[texel]] - skinDetail) * beardWeights[cell];
      // The fill's detail makes up the variance that the faded photo lacks.
      const photoShare = Math.min(1, own + mirror);
      const fill =
        1 - photoShare + detail * contrasts[cell] * Math.sqrt(1 - photoShare * photoShare);
      pixels[texel] = packPixel(
        (ownPixel & 255) * own +
          (mirrorPixel & 255) * mirror * redGains[cell] +
          interpolateRow(redRow, left, ratio) * fill,
        ((ownPixel >> 8) & 255) * own +
          ((mirrorPixel >> 8) & 255) * mirror * greenGains[cell] +
          interpolateRow(greenRow, left, ratio) * fill,
        ((ownPixel >> 16) & 255) * own +
          ((mirrorPixel >> 16) & 255) * mirror * blueGains[cell] +
          interpolateRow(blueRow, left, ratio) * fill,
      );
    }
  }
}

function interpolateRow(values: Float32Array, index: number, ratio: number): number {
  return values[index] + (values[index + 1] - values[index]) * ratio;
}
