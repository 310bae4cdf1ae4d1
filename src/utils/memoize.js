const MAX_CACHE_SIZE = 5000;

/** Caches the results of a pure function of strings and numbers. The cache is emptied when it is full. */
export function memoize(calculate) {
  const cache = new Map();
  return (...args) => {
    const key = args.join("\n");
    if (!cache.has(key)) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      cache.set(key, calculate(...args));
    }
    return cache.get(key);
  };
}
