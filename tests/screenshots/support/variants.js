import { expect } from '@playwright/test';
import { waitForIdle, waitForStableDom } from './waitForIdle.js';

// The app renders no screen until these have loaded.
const STARTUP_PATHS = ['/profile', '/auth/about'];

const FILLER_TEXT = ' Wolfeschlegelsteinhausen-Bergerdorff of the Royal and Ancient';

/** The length that the `long-text` variant pads each response field to. */
const LONG_FIELD_LENGTHS = {
  displayName: 40,
  shopName: 60,
  title: 80,
  venueName: 100,
  brand: 40,
  shipName: 100,
  shipLine1: 100,
  trackingNo: 60,
};

const REMOTE_HOME = { homeLat: 64.84, homeLng: -147.72, homeLabel: 'Fairbanks, Alaska, United States' };

const expectText = (page, text) => (
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
);

const waitForScene = async (page, scene) => {
  await expectText(page, scene.text);
  await waitForIdle(page);
};

/** Routes the API's JSON requests, other than those for `skippedPaths`, to `handleRoute`. */
const createInterceptor = (handleRoute, skippedPaths = []) => (page, apiUrl) => page.route(
  ({ origin, pathname }) => origin === apiUrl && !skippedPaths.includes(pathname) && !pathname.startsWith('/photos/'),
  handleRoute,
);

const padField = (name, value) => (
  name in LONG_FIELD_LENGTHS && value ? value.padEnd(LONG_FIELD_LENGTHS[name], FILLER_TEXT) : value
);

/** The states in which a scene can be captured, by name. */
export default Object.fromEntries([
  { name: 'default', waitUntilReady: waitForScene },
  {
    name: 'loading',
    // A route that is never resolved keeps its request pending.
    interceptRequests: createInterceptor(() => {}, STARTUP_PATHS),
    waitUntilReady: async (page) => {
      await expect(page.locator('[aria-label="Loading"]:visible').first()).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
    },
  },
  {
    name: 'empty',
    setUp: async (api) => ({ golfer: await api.createGolfer(REMOTE_HOME) }),
    waitUntilReady: async (page, scene) => waitForScene(page, { text: scene.emptyText }),
  },
  {
    name: 'failed',
    interceptRequests: createInterceptor((route) => route.abort(), STARTUP_PATHS),
    waitUntilReady: (page) => expectText(page, "That didn't load"),
  },
  {
    name: 'offline',
    waitUntilReady: async (page, scene) => {
      await waitForScene(page, scene);
      await page.context().setOffline(true);
      await expectText(page, /^Offline/);
    },
  },
  {
    name: 'long-text',
    interceptRequests: createInterceptor(async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: JSON.parse(await response.text(), padField) });
    }),
    waitUntilReady: waitForScene,
  },
  {
    // The browser has no font scale. This enlarges all text except the availability grid, the tab
    // bar and `aria-hidden` content (icons, initials, the map), which approximates the app's rules.
    name: 'large-text',
    waitUntilReady: async (page, scene) => {
      await waitForScene(page, scene);
      await page.addStyleTag({
        content: `[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *, [role="img"] *, [role="tab"][aria-label] *) {
          zoom: 1.5;
        }`,
      });
      await waitForStableDom(page);
    },
  },
].map((variant) => [variant.name, variant]));
