import { lerp, smoothstep } from '../math';

/**
 * Returns an envelope in [0, 1] that rises from `timeMs` = 0 over `attackMs`, stays at 1 for
 * `holdMs` and falls over `releaseMs`.
 */
export function sampleEnvelope(
  timeMs: number,
  attackMs: number,
  holdMs: number,
  releaseMs: number,
): number {
  return smoothstep(0, attackMs, timeMs) - smoothstep(0, releaseMs, timeMs - attackMs - holdMs);
}

/** Returns a pseudo-random number in [0, 1) that depends only on the integers `seed` and `index`. */
export function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(index + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 12), 0x297a2d39);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

/** Returns smooth value noise in [-1, 1], with one random knot per unit of `position`. */
export function sampleNoise(seed: number, position: number): number {
  const knotIndex = Math.floor(position);
  const ratio = smoothstep(0, 1, position - knotIndex);
  return 2 * lerp(hashToUnit(seed, knotIndex), hashToUnit(seed, knotIndex + 1), ratio) - 1;
}
