import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 250;

/** Returns the first truthy result of `attempt(retryCount)`. A rejection is retried too. */
export default async function retryUntil(description, timeoutMs, attempt) {
  const deadline = Date.now() + timeoutMs;
  let cause;
  for (let retryCount = 0; Date.now() < deadline; retryCount += 1) {
    try {
      const result = await attempt(retryCount);
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(RETRY_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`, { cause });
}
