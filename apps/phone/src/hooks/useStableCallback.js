import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the latest `callback`. */
export default function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => { callbackRef.current = callback; });
  return useCallback((...args) => callbackRef.current(...args), []);
}
