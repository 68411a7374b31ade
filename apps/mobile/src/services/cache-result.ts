/** Shares one call of `load` among all callers. After a rejection, the next caller retries. */
export function cacheResult<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
