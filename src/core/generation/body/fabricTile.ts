import { clamp } from '../../math';
import { createRandom } from '../../random';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { blendPixels, packPixel } from '../../raster/packedPixels';
import { computeQuantile } from '../../statistics';
import { measureMapArea } from './bodyMap';
import { CLOTHES, FABRIC } from './bodyParameters';

const CELLS_PER_PIXEL = 1 / (FABRIC.pixelsPerUnit * CLOTHES.map.cellSize);

/** Samples per side of the grid on which patches are compared. */
const PREVIEW_SIZE = 15;

/** Returns the packed difference from the plain fabric, plus 128, at a position in map cells. */
type DetailSampler = (column: number, row: number) => number;

interface Patch {
  /** Returns the detail at a position in pixels of the patch. */
  readPixel(x: number, y: number): number;
  /** The green channel on a coarse grid. */
  preview: Float32Array;
  contrast: number;
}

const readGreen = (pixel: number): number => ((pixel >> 8) & 255) - 128;

/** Returns squares of `side` pixels that lie within `fabric`, by ascending contrast. */
function findPatches(fabric: Float32Array, side: number, sampleDetail: DetailSampler): Patch[] {
  const { size } = CLOTHES.map;
  const radius = (side * CELLS_PER_PIXEL) / 2;
  const shares = blurField(fabric, Math.round(radius));
  const cells = [...shares.keys()].filter((cell) => shares[cell] > FABRIC.minFabricShare);
  const stride = Math.ceil(cells.length / FABRIC.maxPatchCount);
  return cells
    .filter((_, index) => index % stride === 0)
    .map((cell) => {
      const [left, top] = [(cell % size) - radius, Math.floor(cell / size) - radius];
      const readPixel = (x: number, y: number): number =>
        sampleDetail(left + x * CELLS_PER_PIXEL, top + y * CELLS_PER_PIXEL);
      const preview = readPreview(side, readPixel);
      return { readPixel, preview, contrast: Math.hypot(...preview) };
    })
    .sort((first, second) => first.contrast - second.contrast);
}

/** An unpainted pixel, which is 0, yields NaN. */
function readPreview(side: number, readPixel: Patch['readPixel']): Float32Array {
  return createField(PREVIEW_SIZE, (_, column, row) => {
    const pixel = readPixel(
      Math.floor((column * side) / PREVIEW_SIZE),
      Math.floor((row * side) / PREVIEW_SIZE),
    );
    return pixel === 0 ? NaN : readGreen(pixel);
  });
}

/** Covers the tile with patches, each chosen to match those that it overlaps (image quilting). */
function quiltPatches(patches: Patch[], step: number, side: number, tileSize: number): Int32Array {
  const tile = new Int32Array(tileSize * tileSize);
  const random = createRandom(1);
  for (let top = 0; top < tileSize; top += step) {
    for (let left = 0; left < tileSize; left += step) {
      const getIndex = (x: number, y: number): number =>
        ((top + y) % tileSize) * tileSize + ((left + x) % tileSize);
      const painted = readPreview(side, (x, y) => tile[getIndex(x, y)]);
      // The random factor keeps one patch from winning everywhere.
      const errors = patches.map(
        ({ preview }) =>
          (1 + random()) *
          preview.reduce((sum, value, index) => sum + ((value - painted[index]) ** 2 || 0), 1),
      );
      const { readPixel } = patches[errors.indexOf(Math.min(...errors))];
      for (let y = 0; y < side; y++) {
        for (let x = 0; x < side; x++) {
          const index = getIndex(x, y);
          const weight = Math.min(
            1,
            (Math.min(x, y, side - 1 - x, side - 1 - y) + 0.5) / (side - step),
          );
          tile[index] = blendPixels(
            tile[index],
            readPixel(x, y),
            tile[index] === 0 ? 256 : (256 * weight) | 0,
          );
        }
      }
    }
  }
  return tile;
}

function packGrey(levels: Float32Array): Int32Array {
  return new Int32Array(levels.length).map((_, index) =>
    packPixel(128 + levels[index], 128 + levels[index], 128 + levels[index]),
  );
}

function measureMedianContrast(levels: Float32Array): number {
  return computeQuantile(levels.map(Math.abs), 0.5);
}

/** Returns the finest detail of `tile`. Repeated seams and folds would read as a pattern. */
function extractWeave(tile: Int32Array): Int32Array {
  const { radius, limit, maxContrast } = FABRIC.weave;
  const tileSize = FABRIC.tileSize.plain;
  const levels = createField(tileSize, (index) => readGreen(tile[index]));
  const detail = blurField(levels, radius).map((mean, index) => levels[index] - mean);
  const maxLevel = Math.min(
    maxContrast,
    limit * measureMedianContrast(detail.subarray(0, 16 * tileSize)),
  );
  return packGrey(detail.map((level) => clamp(level, -maxLevel, maxLevel)));
}

/** Returns a repeating tile of the weave or pattern of `fabric`, in the form of `DetailSampler`. */
export function createFabricTile(
  fabric: Float32Array,
  cloth: Float32Array,
  sampleDetail: DetailSampler,
): Int32Array {
  const { pattern, contrastQuantile, tileSize } = FABRIC;
  const isLarge =
    measureMapArea(fabric) >
    Math.max(pattern.minArea, pattern.minClothShare * measureMapArea(cloth));
  for (const step of FABRIC.patchSteps) {
    const side = step * (1 + FABRIC.overlapRatio);
    const patches = findPatches(fabric, side, sampleDetail);
    if (patches.length < FABRIC.minPatchCount) continue;
    const selectPatches = (quantile: number): Patch[] =>
      patches.slice(0, Math.ceil(quantile * patches.length));
    const calmPatches = selectPatches(contrastQuantile.plain);
    const contrast = computeQuantile(
      calmPatches.map(({ preview }) => measureMedianContrast(preview)),
      0.5,
    );
    if (isLarge && contrast > pattern.minContrast)
      return quiltPatches(
        selectPatches(contrastQuantile.patterned),
        step,
        side,
        tileSize.patterned,
      );
    // The smallest patches lie along seams and hems, and only a pattern dominates those.
    if (step !== FABRIC.patchSteps.at(-1))
      return extractWeave(quiltPatches(calmPatches, step, side, tileSize.plain));
  }
  const random = createRandom(1);
  return packGrey(createField(tileSize.plain, () => FABRIC.grain * (random() - 0.5)));
}
