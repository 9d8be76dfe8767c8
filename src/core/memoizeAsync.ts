/** Returns a function that shares one call of `load`. A rejection is not cached. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
