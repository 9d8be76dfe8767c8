import { lerp } from './math';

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
