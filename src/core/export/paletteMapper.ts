import type { ImageSize } from '../../types/photo';
import { clamp } from '../math';

/** A 4×4 Bayer matrix scaled to ±3 levels. Unlike error diffusion, it is stable across frames. */
const DITHER_OFFSETS = Int8Array.from(
  [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5],
  (rank) => Math.round(0.4 * (rank - 7.5)),
);

/** RGB triples in [0, 255]. */
export type Palette = readonly (readonly number[])[];

function findNearestIndex(palette: Palette, red: number, green: number, blue: number): number {
  let nearestIndex = 0;
  let minDistance = Infinity;
  palette.forEach((color, index) => {
    const distance = (color[0] - red) ** 2 + 2 * (color[1] - green) ** 2 + (color[2] - blue) ** 2;
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
  });
  return nearestIndex;
}

/**
 * Returns a function that maps a bottom-up RGBA frame to top-down indices into
 * `palette`. `palette[0]` is the background, which is not dithered.
 */
export function createPaletteMapper(
  palette: Palette,
  { width, height }: ImageSize,
): (rgba: Uint8Array) => Uint8Array {
  const [backgroundRed, backgroundGreen, backgroundBlue] = palette[0];
  /** Palette index by colour at 6 bits per channel; -1 until it is first needed. */
  const indexCache = new Int16Array(1 << 18).fill(-1);

  return (rgba) => {
    const indices = new Uint8Array(width * height);
    for (let y = 0; y < height; y++) {
      for (let x = 0, offset = 4 * width * (height - 1 - y); x < width; x++, offset += 4) {
        if (
          rgba[offset] === backgroundRed &&
          rgba[offset + 1] === backgroundGreen &&
          rgba[offset + 2] === backgroundBlue
        ) {
          continue;
        }
        const dither = DITHER_OFFSETS[4 * (y & 3) + (x & 3)];
        const red = clamp(rgba[offset] + dither, 0, 255) >> 2;
        const green = clamp(rgba[offset + 1] + dither, 0, 255) >> 2;
        const blue = clamp(rgba[offset + 2] + dither, 0, 255) >> 2;
        const key = (red << 12) | (green << 6) | blue;
        if (indexCache[key] < 0) {
          indexCache[key] = findNearestIndex(
            palette,
            4 * red + 1.5,
            4 * green + 1.5,
            4 * blue + 1.5,
          );
        }
        indices[y * width + x] = indexCache[key];
      }
    }
    return indices;
  };
}
