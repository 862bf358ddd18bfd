import { test as baseTest, expect } from '@playwright/test';
import { createAppContext, startPrebuiltPreview } from './preview.js';
import startTestApi from './testApi.js';

export const test = baseTest.extend({
  /** `test.use({ seed: true })` fills the test's database with the development seed. */
  seed: [false, { option: true }],

  api: async ({ seed }, use) => {
    const api = await startTestApi({ seed });
    await use(api);
    await api.stop();
  },

  previewUrl: async ({ api }, use) => {
    const preview = await startPrebuiltPreview(api.url);
    await use(preview.url);
    preview.stop();
  },

  /**
   * `openApp({ golfer?, path?, ...contextOptions })` opens the app in a new browser context, signed
   * in as `golfer`, and resolves to the page. Any console or page error fails the test.
   */
  openApp: async ({ browser, previewUrl }, use) => {
    const contexts = [];
    const errors = [];

    await use(async ({ path = '/', ...options } = {}) => {
      const context = await createAppContext(browser, {
        previewUrl, onError: (error) => errors.push(error), ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
