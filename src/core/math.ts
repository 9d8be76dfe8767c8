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

/** Returns the smooth step from 0 at the first value of `ramp` to 1 at its second. */
export function applyRamp(ramp: readonly [start: number, end: number], value: number): number {
  return smoothstep(ramp[0], ramp[1], value);
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
