import type { Curve } from '../../../src/core/curve';
import { lerp } from '../../../src/core/math';

/** Returns the curve from X to Y through `points`. */
export function createCurve(points: readonly { x: number; y: number }[]): Curve {
  const sortedPoints = [...points].sort((first, second) => first.x - second.x);
  return { inputs: sortedPoints.map(({ x }) => x), outputs: sortedPoints.map(({ y }) => y) };
}

/** Returns exp(-r²), where r is the length of the vector `offsets`. */
export function computeFalloff(...offsets: number[]): number {
  return Math.exp(-offsets.reduce((sum, offset) => sum + offset * offset, 0));
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lerp(start, end, index / (count - 1)));
}
