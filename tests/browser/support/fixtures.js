import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import createPreviewApp, { serveFile } from '../../../dev/preview/previewApp.js';
import { CREDENTIALS_KEY } from '../../../dev/preview/src/storageKeys.js';
import startTestApi from './testApi.js';

// Chromium logs these itself for every 4xx response and failed connection, handled or not.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

const createStorageState = (origin, { id, accessToken, refreshToken }) => {
  const value = JSON.stringify({ accountId: id, accessToken, refreshToken });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: CREDENTIALS_KEY, value }] }] };
};

export const test = baseTest.extend({
  /** `test.use({ seed: true })` fills the test's database with the development seed. */
  seed: [false, { option: true }],

  api: async ({ seed }, use) => {
    const api = await startTestApi({ seed });
    await use(api);
    await api.stop();
  },

  previewUrl: async ({ api }, use) => {
    const serveBundle = serveFile(process.env.PREVIEW_BUNDLE_FILE);
    const server = createPreviewApp({ apiUrl: api.url, serveBundle }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use(`http://127.0.0.1:${server.address().port}`);
    server.close();
  },

  /**
   * `openApp({ golfer?, path?, ...contextOptions })` opens the app in a new browser context, signed
   * in as `golfer`, and resolves to the page. Any console or page error fails the test.
   */
  openApp: async ({ browser, previewUrl }, use) => {
    const contexts = [];
    const errors = [];

    await use(async ({ golfer, path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        permissions: ['clipboard-read', 'clipboard-write', 'notifications'],
        storageState: golfer && createStorageState(previewUrl, golfer),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) errors.push(text);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
