import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import SCENES from './scenes/index.js';
import { expect, test } from './support/fixtures.js';
import { waitForStableDom } from './support/waitForIdle.js';

const OUTPUT_FILE = fileURLToPath(new URL('../../docs/screenshots.png', import.meta.url));
const MAX_FILE_BYTES = 500_000;

const COLOR_SCHEMES_BY_SCENE = {
  Match: 'light', Events: 'light', Event: 'light', Shop: 'light', 'Order-shipped': 'dark',
};

const STRIP_STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 28px; width: max-content; padding: 48px; background: #14593A; }
  img { border: 8px solid #06140D; border-radius: 30px; }`;

test('should compose the README strip', async ({ openScene, page: stripPage }) => {
  const imageTags = [];
  for (const [sceneName, colorScheme] of Object.entries(COLOR_SCHEMES_BY_SCENE)) {
    const page = await openScene(SCENES.find(({ name }) => name === sceneName));
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    imageTags.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
  }
  await stripPage.setContent(`<style>${STRIP_STYLE}</style><main>${imageTags.join('')}</main>`);

  const { size } = await sharp(await stripPage.locator('main').screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_FILE);

  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
