import { expect, test } from './support/fixtures.js';

test('should open each of the five tabs', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer() });

  for (const name of ['Events', 'Academy', 'Shop', 'Messages', 'Match']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});
