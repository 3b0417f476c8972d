interface ResultCache<Key, Result> {
  get: (key: Key) => Result | undefined;
  set: (key: Key, result: Result) => unknown;
}

function memoizeWithCache<Key, Result>(
  cache: ResultCache<Key, Result>,
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(key);
    cache.set(key, result);
    return result;
  };
}

/** Keeps every result until the app exits, so the set of keys must be small. */
export function memoizeByString<Key extends string, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeWithCache(new Map<Key, Result>(), computeResult);
}

/** Keeps one result per object, so that a change to one row of a long list recomputes only that row. */
export function memoizeByObject<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeWithCache(new WeakMap<Key, Result>(), computeResult);
}
