/**
 * Returns a function that calls `load` once and keeps its result. Use it for large data sets: V8
 * lets the heap grow to four times what start-up leaves in it before collecting any garbage there.
 */
export default function loadOnFirstUse(load) {
  let result;
  return () => {
    result ??= load();
    return result;
  };
}
