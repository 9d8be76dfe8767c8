export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return value < min ? min : value > max ? max : value;
}

/** Interpolates linearly: `start` at `ratio` 0 and `end` at `ratio` 1. */
export function lerp(start: number, end: number, ratio: number): number {
  'worklet';
  return start + (end - start) * ratio;
}

/** Returns the cubic Hermite step from 0 at `value = start` to 1 at `value = end`. */
export function smoothstep(start: number, end: number, value: number): number {
  'worklet';
  const ratio = clamp((value - start) / (end - start), 0, 1);
  return ratio * ratio * (3 - 2 * ratio);
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
