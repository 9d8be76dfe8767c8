/** Returns the element of the non-empty `values` whose rank is nearest to `ratio` in [0, 1]. */
export function computeQuantile(values: ArrayLike<number>, ratio: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * ratio)];
}
