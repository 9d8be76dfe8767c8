/** Returns the element of the non-empty `values` whose rank is nearest to `ratio` in [0, 1]. */
export function computeQuantile(values: ArrayLike<number>, ratio: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * ratio)];
}

/** Non-negative garrote: returns 0 for an `estimate` within `tolerance`, and nearly all of a much larger one. */
export function shrinkEstimate(estimate: number, tolerance: number): number {
  return Math.abs(estimate) > tolerance ? estimate - tolerance ** 2 / estimate : 0;
}
