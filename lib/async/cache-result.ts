/** Returns a function that shares one call of `load`. A rejection is not cached. */
export function cacheResult<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => {
    if (!result) {
      result = load();
      result.catch(() => {
        result = undefined;
      });
    }
    return result;
  };
}
