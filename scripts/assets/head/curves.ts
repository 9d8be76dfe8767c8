import { lerp } from '../../../src/core/math';

/** A piecewise linear function; `inputs` ascend. */
export interface Curve {
  inputs: readonly number[];
  outputs: readonly number[];
}

/** Evaluates `curve` at `input`, which is clamped to the curve's domain. */
export function evaluateCurve({ inputs, outputs }: Curve, input: number): number {
  const endIndex = inputs.findIndex((knot) => knot > input);
  if (endIndex <= 0) return outputs.at(endIndex)!;
  const ratio = (input - inputs[endIndex - 1]) / (inputs[endIndex] - inputs[endIndex - 1]);
  return lerp(outputs[endIndex - 1], outputs[endIndex], ratio);
}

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
