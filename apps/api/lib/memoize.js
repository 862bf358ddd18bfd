/** Caches `compute(key, index)` without eviction. `index` counts the keys seen before. */
export default function memoize(compute) {
  const cache = new Map();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key, cache.size);
      cache.set(key, value);
    }
    return value;
  };
}
