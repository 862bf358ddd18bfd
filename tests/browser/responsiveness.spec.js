import { createListing } from '../../apps/api/tests/support/shop.js';
import { test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

/** Returns whether the app has evaluated any module whose path contains `pathPart`. */
const isEvaluated = async (page, pathPart) => {
  const modules = await page.evaluate('[...__r.getModules().values()].map((module) => [module.verboseName, module.isInitialized])');
  const states = modules.filter(([path]) => path.includes(pathPart)).map(([, state]) => state);
  expect(states.length, `bundled modules matching ${pathPart}`).toBeGreaterThan(0);
  return states.includes(true);
};

test.describe('start-up', () => {
  let page;

  test.beforeEach(async ({ api, events, openApp }) => {
    await events.createEvent({ title: 'Early nine', handicapMax: 20 });
    page = await openApp({ golfer: await api.createGolfer() });
    await getButton(page, 'Connect').waitFor();
    await page.getByRole('tab', { name: 'Events' }).click();
    await page.getByText('Early nine').waitFor();
  });

  test('should evaluate the map tiles only once a map is shown', async () => {
    expect(await isEvaluated(page, 'map/tiles/')).toBe(false);

    await getButton(page, 'Show map').click();

    await expect.poll(() => isEvaluated(page, 'map/tiles/')).toBe(true);
  });

  test('should evaluate neither unopened screens nor the libraries of forms', async () => {
    const pathParts = [
      'screens/auth/', 'screens/shop/', 'screens/orders/', 'screens/hosting/',
      '/zod/', '/react-hook-form/', '/obscenity/', '/ramda/', '/country-region-data/',
    ];
    for (const pathPart of pathParts) {
      expect.soft(await isEvaluated(page, pathPart), pathPart).toBe(false);
    }
  });
});

test.describe('a long list', () => {
  const openShop = async (api, openApp, listingCount) => {
    const seller = await api.createGolfer({ payout: true });
    const photos = [await api.uploadPhoto(seller)];
    for (let index = 0; index < listingCount; index += 1) await createListing(seller, { title: `Wedge ${index}`, photos });
    return openApp({ golfer: await api.createGolfer(), path: '/shop' });
  };
  const getTiles = (page) => page.getByRole('button', { name: /Wedge \d+/ });

  test('should mount only the rows near the viewport', async ({ api, openApp }) => {
    const page = await openShop(api, openApp, 60);
    await getTiles(page).first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(page.getByText('Wedge 0')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

    expect(await getTiles(page).count()).toBeLessThan(30);
  });

  test('should load thumbnails rather than full photos', async ({ api, openApp }) => {
    const page = await openShop(api, openApp, 1);

    await expect(getTiles(page).locator('img')).toHaveAttribute('src', /-thumb\.jpg$/);
  });
});
