import type { Rgb } from '../../types/model';
import { clamp } from '../math';

/** Pixels between the taps of `measurePatch`. */
const TAP_SPACING = 2;

/** Added to a luma before dividing by it, so that noise in the shadows gives no large ratio. */
export const NOISE_LUMA = 12;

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

/** Returns the mean luma of 3×3 taps around the normalised `x` and `y`, and its relative deviation. */
export function measurePatch(
  { data, width, height }: RgbaImage,
  x: number,
  y: number,
): { luma: number; contrast: number } {
  const center =
    (clamp(y * height, TAP_SPACING, height - 1 - TAP_SPACING) | 0) * width +
    (clamp(x * width, TAP_SPACING, width - 1 - TAP_SPACING) | 0);
  let sum = 0;
  let squaredSum = 0;
  for (let row = -1; row <= 1; row++) {
    for (let column = -1; column <= 1; column++) {
      const offset = (center + (row * width + column) * TAP_SPACING) * 4;
      const value = computeLuma(data[offset], data[offset + 1], data[offset + 2]);
      sum += value;
      squaredSum += value * value;
    }
  }
  const luma = sum / 9;
  return {
    luma,
    contrast: Math.sqrt(Math.max(0, squaredSum / 9 - luma * luma)) / (luma + NOISE_LUMA),
  };
}
