import { inpaintFields } from '../../raster/field';
import { packPixel } from '../../raster/packedPixels';
import type { CoverBounds } from './coverBounds';

/** Cells per side of the fields of `LocalColors`, which span the photo tile. */
export const COLOR_GRID_SIZE = 64;
const TAPS_PER_SIDE = 2;

/** Returns the packed pixel of the photo at a position in the view grid. */
export type PixelReader = (column: number, row: number) => number;

interface LocalColors {
  /** Packed pixels. */
  means: Int32Array;
  /** The mean squared distance of a pixel from its neighbours, in squared 8-bit levels. */
  variances: Float32Array;
}

/** Measures the pixels that `getWeight` selects, and interpolates between them. */
export function estimateLocalColors(
  readPixel: PixelReader,
  { left, top, size }: CoverBounds,
  getWeight: (column: number, row: number) => number,
): LocalColors {
  const [red, green, blue, variances, weights] = Array.from(
    { length: 5 },
    () => new Float32Array(COLOR_GRID_SIZE ** 2),
  );
  const tapCount = TAPS_PER_SIDE * COLOR_GRID_SIZE;
  for (let tapY = 0; tapY < tapCount; tapY++) {
    const row = top + ((tapY + 0.5) * size) / tapCount;
    for (let tapX = 0; tapX < tapCount; tapX++) {
      const column = left + ((tapX + 0.5) * size) / tapCount;
      const weight = getWeight(column, row) / TAPS_PER_SIDE ** 2;
      if (weight < 0.001) continue;
      const pixel = readPixel(column, row);
      const cell = ((tapY / TAPS_PER_SIDE) | 0) * COLOR_GRID_SIZE + ((tapX / TAPS_PER_SIDE) | 0);
      const ratio = weight / (weights[cell] += weight);
      const redOffset = (pixel & 255) - red[cell];
      const greenOffset = ((pixel >> 8) & 255) - green[cell];
      const blueOffset = ((pixel >> 16) & 255) - blue[cell];
      red[cell] += redOffset * ratio;
      green[cell] += greenOffset * ratio;
      blue[cell] += blueOffset * ratio;
      const squaredOffset =
        redOffset * redOffset + greenOffset * greenOffset + blueOffset * blueOffset;
      variances[cell] = (1 - ratio) * (variances[cell] + ratio * squaredOffset);
    }
  }
  const filled = inpaintFields(
    [red, green, blue, variances],
    weights.map((sum) => Math.min(1, 2 * sum)),
  );
  return {
    means: new Int32Array(weights.length).map((_, cell) =>
      packPixel(filled[0][cell], filled[1][cell], filled[2][cell]),
    ),
    variances: filled[3],
  };
}
