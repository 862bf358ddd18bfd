import { cp } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { startPrebuiltPreview } from '../../browser/support/preview.js';
import startTestApi from '../../browser/support/testApi.js';
import createSceneRunner from './sceneRunner.js';

export const test = baseTest.extend({
  sceneRunner: [async ({ browser }, use) => {
    const api = await startTestApi({ seed: true });
    const { TEMPLATE_PHOTO_DIRECTORY } = process.env;
    if (TEMPLATE_PHOTO_DIRECTORY) {
      await cp(TEMPLATE_PHOTO_DIRECTORY, api.ctx.config.photoDir, { recursive: true });
    }
    const preview = await startPrebuiltPreview(api.url);
    const runner = createSceneRunner({ api, browser, previewUrl: preview.url });
    await use(runner);
    await runner.closePage();
    preview.stop();
    await api.stop();
  }, { scope: 'worker', timeout: 300_000 }],

  /** `openScene(scene, variant?)` resolves to the page. A console or page error fails the test. */
  openScene: async ({ sceneRunner }, use) => {
    await use(sceneRunner.openScene);
    expect(await sceneRunner.finishScenes(), 'console errors').toEqual([]);
  },
});

export { expect };
