import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { waitForStableDom } from './waitForIdle.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../build/screenshots', import.meta.url));

const MAX_EXTENDED_HEIGHT = 1400;

// `isExtended` adds the height of whatever would have to be scrolled into view.
const PHONE_SIZES = [{ width: 390, height: 844 }, { width: 320, height: 568, isExtended: true }];
const DESKTOP_SIZE = { width: 1280, height: 800, isExtended: true };

const getOverflowHeight = (page) => page.evaluate(() => {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const scrollViews = [...root.querySelectorAll('*')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY));
  return Math.max(...[document.documentElement, ...scrollViews]
    .map((element) => element.scrollHeight - element.clientHeight));
});

const resizePage = async (page, { width, height, isExtended }) => {
  await page.setViewportSize({ width, height });
  if (!isExtended) return;
  await waitForStableDom(page);
  const contentHeight = height + await getOverflowHeight(page);
  await page.setViewportSize({ width, height: Math.min(contentHeight, MAX_EXTENDED_HEIGHT) });
};

/** Writes `<variant>/<area>.<scene>.<width>.<scheme>.png` for each size and colour scheme. */
export default async function captureScene(page, scene, variant) {
  for (const size of scene.isConsole ? [...PHONE_SIZES, DESKTOP_SIZE] : PHONE_SIZES) {
    await resizePage(page, size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      const fileName = `${scene.area}.${scene.name}.${size.width}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, fileName) });
    }
  }
}
