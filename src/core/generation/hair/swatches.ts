import type { Rgb } from '../../../types/model';
import { computeMean } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { measureDisc, measureHairHeight, type Exemplar, type TileView } from './exemplars';
import { HAIR } from './hairParameters';
import type { HeadwearShape } from './headwearShape';
import { CELLS_PER_UNIT, getCellY } from './viewGrid';

const { quilt: QUILT } = HAIR;

interface MaterialSamples {
  isLoose: boolean;
  isPrinted: boolean;
  /** The cells of the view grid that exemplars are taken from. */
  textureCells: number[];
  swatches: Exemplar[];
}

export function selectEvenly(cells: number[], maxCount: number): number[] {
  const count = Math.min(cells.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => cells[Math.floor((index * cells.length) / count)],
  );
}

/** Returns those of the non-empty `cells` whose value reaches its `quantile`, or `limit` if that is less. */
export function selectUpperCells(
  cells: number[],
  getValue: (cell: number) => number,
  quantile: number,
  limit = Infinity,
): { cells: number[]; minValue: number } {
  const minValue = Math.min(limit, computeQuantile(cells.map(getValue), quantile));
  return { cells: cells.filter((cell) => getValue(cell) >= minValue), minValue };
}

const getMedianLuma = (swatches: Exemplar[]): number => swatches[swatches.length >> 1]?.luma ?? 255;

/** Returns small discs from all over `cells`, sorted by luma, without the darkest and the brightest. */
function sampleSwatches(
  tile: TileView,
  cells: number[],
  { lumaQuantiles, maxLumaRatio }: { lumaQuantiles: readonly number[]; maxLumaRatio: number },
  lumaLimit = Infinity,
): Exemplar[] {
  const discs = selectEvenly(cells, QUILT.swatchCount)
    .map((cell) => measureDisc(tile, cell, QUILT.swatchRadius))
    .sort((first, second) => first.luma - second.luma);
  const [start, end] = lumaQuantiles.map((ratio) => ratio * discs.length);
  const swatches = discs.slice(Math.floor(start), Math.ceil(end));
  const maxLuma = Math.min(lumaLimit, maxLumaRatio * getMedianLuma(swatches) + 1);
  return swatches.map((swatch) => {
    const gain = maxLuma / Math.max(maxLuma, swatch.luma);
    return { ...swatch, color: swatch.color.map((value) => value * gain) as Rgb };
  });
}

/** The outline has the background's light. The rest is truer, unless the scalp reddens it. */
function sampleSkullSwatches(tile: TileView, cells: number[]): Exemplar[] {
  if (cells.length === 0) return [];
  const innerCells = selectUpperCells(
    cells,
    (cell) => -tile.backgroundDistances[cell],
    QUILT.inner.rimRatio,
  ).cells;
  const [inner, all] = [innerCells, cells].map((part) => sampleSwatches(tile, part, QUILT.hair));
  const measureRedness = (swatches: Exemplar[]): number =>
    computeMean(swatches.map(({ color }) => color[0] - color[1]));
  return measureRedness(inner) > measureRedness(all) + QUILT.inner.maxExcessRedness
    ? all
    : sampleSwatches(tile, innerCells, QUILT.inner);
}

/**
 * Locks, puffs and long hair differ from the hair on the skull and make up most of the back. If there
 * are enough of them, only they give the texture, and their colours are sampled separately.
 */
export function sampleHair(tile: TileView, cells: number[]): MaterialSamples {
  const { loose } = QUILT;
  const selectCells = (minHeight: number, maxHeight = Infinity): number[] =>
    cells.filter((cell) => {
      const height = measureHairHeight(tile, cell);
      return height >= minHeight && height < maxHeight;
    });
  const looseCount = selectCells(2 * loose.minHeight).reduce(
    (count, cell) => count + (getCellY(cell) < loose.side.maxY ? loose.side.weight : 1),
    0,
  );
  if (looseCount < loose.minArea * CELLS_PER_UNIT ** 2) {
    return {
      isLoose: false,
      isPrinted: false,
      textureCells: cells,
      swatches: sampleSkullSwatches(tile, cells),
    };
  }
  const textureCells = selectCells(loose.minHeight);
  const swatches = sampleSkullSwatches(tile, selectCells(0, loose.minHeight));
  const lumaLimit = getMedianLuma(swatches) + loose.maxLumaExcess;
  swatches.push(...sampleSwatches(tile, textureCells, loose, lumaLimit));
  return { isLoose: true, isPrinted: false, textureCells, swatches };
}

/** A print has several hues all over. Any other cloth loses the swatches of its logo. */
export function sampleCloth(
  tile: TileView,
  cells: number[],
  { brim }: HeadwearShape,
): MaterialSamples {
  const { print } = QUILT;
  const candidates = sampleSwatches(tile, cells, QUILT.cloth);
  // Shading hardly changes this ratio.
  const hues = candidates.map(
    ({ color, luma }) => (color[0] - color[2]) / (luma + print.lumaOffset),
  );
  const medianHue = computeQuantile(hues, 0.5);
  const deviations = hues.map((hue) => Math.abs(hue - medianHue));
  const deviation = computeQuantile(deviations, 1 - print.maxLogoRatio);
  // The colours on a hat or a cap are mostly those of a badge or a band.
  const isPrinted =
    !brim &&
    deviation > print.minHueDeviation &&
    computeMean(candidates.map(({ contrast }) => contrast)) > print.minContrast;
  const swatches = candidates.filter(
    (_, index) => isPrinted || deviations[index] <= Math.max(deviation, print.minHueDeviation),
  );
  return { isLoose: false, isPrinted, textureCells: cells, swatches };
}
