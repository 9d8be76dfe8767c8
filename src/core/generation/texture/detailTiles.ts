import { clamp } from '../../math';
import { createRandom } from '../../random';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { NOISE_LUMA, type RgbaImage } from '../../raster/image';
import type { SkinSamples } from './skinSamples';
import { SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';

// A tile is a repeating field of brightness deviations with mean 0 and variance 1.

export const TILE_SIZE = 128;
export const TILE_MASK = TILE_SIZE - 1;

/** In pixels: the coarsest detail that each tile takes from the photo. */
const DETAIL_RADII = { skin: 6, beard: 6 };

/** A patch must lie this completely in its kind of skin. */
const MIN_PURITY = 0.75;

export type DetailTiles = Record<keyof typeof DETAIL_RADII, Float32Array>;

const { patchSize, minFacing, maxDeviation } = SKIN.detail;

/** Returns the detail of `values` that is finer than `radius`, without outliers such as moles. */
function extractDetail(values: Float32Array, radius: number): Float32Array {
  const detail = blurField(values, radius);
  let squaredSum = Number.EPSILON;
  for (let cell = 0; cell < detail.length; cell++) {
    detail[cell] = values[cell] / detail[cell] - 1;
    squaredSum += detail[cell] ** 2;
  }
  const scale = Math.sqrt(detail.length / squaredSum);
  for (let cell = 0; cell < detail.length; cell++)
    detail[cell] = clamp(detail[cell] * scale, -maxDeviation, maxDeviation);
  return detail;
}

/** Overlaps random patches of the photo at `cells`. Without any, the tile is noise. */
function createTile(
  { data, width, height }: RgbaImage,
  grid: SkinGrid,
  cells: number[],
  radius: number,
): Float32Array {
  const getRandom = createRandom(radius);
  const tile = new Float32Array(TILE_SIZE * TILE_SIZE);
  // The squares of these weights sum to 1 where patches overlap by half, which keeps the variance.
  const window = Array.from({ length: patchSize }, (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / patchSize),
  );
  for (let top = 0; top < TILE_SIZE; top += patchSize / 2) {
    for (let left = 0; left < TILE_SIZE; left += patchSize / 2) {
      const source = cells[Math.floor(getRandom() * cells.length)];
      const start =
        (clamp(grid.photoY[source] * height - patchSize / 2, 0, height - patchSize) | 0) * width +
        (clamp(grid.photoX[source] * width - patchSize / 2, 0, width - patchSize) | 0);
      const greens = createField(
        patchSize,
        (_, column, row) =>
          NOISE_LUMA +
          (source === undefined ? getRandom() : data[(start + row * width + column) * 4 + 1]),
      );
      const detail = extractDetail(greens, radius);
      for (let row = 0, cell = 0; row < patchSize; row++) {
        const rowStart = ((top + row) & TILE_MASK) * TILE_SIZE;
        for (let column = 0; column < patchSize; column++, cell++) {
          tile[rowStart + ((left + column) & TILE_MASK)] +=
            detail[cell] * window[row] * window[column];
        }
      }
    }
  }
  return tile;
}

/** Returns the grain of this person's skin and the strands of their beard. */
export function createDetailTiles(
  photo: RgbaImage,
  grid: SkinGrid,
  { plainWeights, beardWeights }: SkinSamples,
): DetailTiles {
  const listCells = (isBeard: boolean): number[] => {
    const purities = blurField(
      createField(
        SKIN_GRID_SIZE,
        (cell) => plainWeights[cell] * (isBeard ? beardWeights[cell] : 1 - grid.beardZone[cell]),
      ),
      SKIN.fill.blurRadius,
    );
    const cells: number[] = [];
    for (let cell = 0; cell < purities.length; cell++) {
      if (purities[cell] > MIN_PURITY && grid.facing[cell] > minFacing) cells.push(cell);
    }
    return cells;
  };
  const skin = createTile(photo, grid, listCells(false), DETAIL_RADII.skin);
  const beardCells = listCells(true);
  return {
    skin,
    beard: beardCells.length > 0 ? createTile(photo, grid, beardCells, DETAIL_RADII.beard) : skin,
  };
}
