/** Caches `compute(key, index)` without eviction. `index` counts the keys seen before. */
export default function memoize(compute) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key, cache.size));
    return cache.get(key);
  };
}
