import { expect } from '@playwright/test';

const IDLE_FRAME_COUNT = 6;

const pendingRequestsByPage = new WeakMap();

/** Records the requests in flight on `page`, for `waitForIdle`. */
export function trackRequests(page) {
  const requests = new Set();
  pendingRequestsByPage.set(page, requests);
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
}

/** Resolves once the DOM has not changed for IDLE_FRAME_COUNT consecutive frames. */
export const waitForStableDom = (page) => page.evaluate(async (frameCount) => {
  let remainingFrameCount = frameCount;
  const observer = new MutationObserver(() => { remainingFrameCount = frameCount; });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (remainingFrameCount > 0) {
    await new Promise(requestAnimationFrame);
    remainingFrameCount -= 1;
  }
  observer.disconnect();
}, IDLE_FRAME_COUNT);

/** Resolves once `page` has no skeleton, no request in flight and a stable DOM. */
export async function waitForIdle(page) {
  await expect(page.locator('[aria-label="Loading"]:visible')).toHaveCount(0);
  await expect.poll(async () => {
    const requests = pendingRequestsByPage.get(page);
    const earlierRequests = [...requests];
    await waitForStableDom(page);
    return [...earlierRequests, ...requests].map((request) => request.url());
  }, { intervals: [10] }).toEqual([]);
}
