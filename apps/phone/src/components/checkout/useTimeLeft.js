import { useEffect, useState } from 'react';
import { SECOND } from '@teeward/rules/time';

/** Returns the milliseconds until `deadline` (at least 0), and re-renders every second. */
export default function useTimeLeft(deadline) {
  const [, setTickCount] = useState(0);
  const remainingMs = Math.max(0, new Date(deadline ?? 0) - Date.now());
  const isRunning = remainingMs > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingMs;
}
