import type { Rgb } from '../../types/model';
import { clamp } from '../math';

/** RGBA bytes, row-major from the top. */
export interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export function createSolidImage(color: Rgb, size = 2): RgbaImage {
  const data = new Uint8ClampedArray(size * size * 4).map((_, offset) => color[offset % 4] ?? 255);
  return { data, width: size, height: size };
}

export function computeLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Writes the bilinear sample of `image` at the normalised `x` and `y` to `color`. */
export function sampleImage(
  { data, width, height }: RgbaImage,
  x: number,
  y: number,
  color: Float64Array,
): void {
  const pixelX = clamp(x * width - 0.5, 0, width - 1.001);
  const pixelY = clamp(y * height - 0.5, 0, height - 1.001);
  const column = pixelX | 0;
  const row = pixelY | 0;
  const ratioX = pixelX - column;
  const ratioY = pixelY - row;
  for (let channel = 0; channel < 3; channel++) {
    const upper = (row * width + column) * 4 + channel;
    const lower = upper + width * 4;
    const top = data[upper] + (data[upper + 4] - data[upper]) * ratioX;
    const bottom = data[lower] + (data[lower + 4] - data[lower]) * ratioX;
    color[channel] = top + (bottom - top) * ratioY;
  }
}

/** Returns the mean of the `colors` between two luma quantiles; black if there are none. */
export function computeTrimmedMean(colors: Rgb[], minQuantile: number, maxQuantile: number): Rgb {
  const lumas = new Float64Array(colors.map((color) => computeLuma(color[0], color[1], color[2])));
  const sorted = lumas.slice().sort();
  const minLuma = sorted[Math.floor(minQuantile * (sorted.length - 1))];
  const maxLuma = sorted[Math.ceil(maxQuantile * (sorted.length - 1))];
  const trimmedColors = colors.filter(
    (_, index) => lumas[index] >= minLuma && lumas[index] <= maxLuma,
  );
  return [0, 1, 2].map((channel) =>
    trimmedColors.reduce((sum, color) => sum + color[channel] / trimmedColors.length, 0),
  ) as Rgb;
}
