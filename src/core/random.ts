/** Returns a linear congruential generator of numbers in [0, 1) that depends only on `seed`. */
export function createRandom(seed: number): () => number {
  let state = seed | 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (state >>> 8) / 2 ** 24;
  };
}
