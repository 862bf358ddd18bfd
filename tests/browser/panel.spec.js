import { expect, test } from './support/fixtures.js';

const viewport = { width: 1280, height: 900 };

const getApp = (page) => page.getByTitle('Teeward', { exact: true }).contentFrame();
const getMinutesAhead = async (app) => (
  Math.round((await app.locator('body').evaluate(() => Date.now()) - Date.now()) / 60_000)
);

test('should show only the app in a narrow window', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer() });

  await expect(page.getByRole('tab', { name: 'Shop' })).toBeVisible();
  await expect(page.getByLabel('Dev panel')).toHaveCount(0);
});

test('should open a deep link in a phone-sized frame in a wide window', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/shop', viewport });

  await expect(getApp(page).getByRole('heading', { name: 'Shop', exact: true })).toBeVisible();
  expect((await getApp(page).owner().boundingBox()).width).toBe(390);
});

test('should show a mail that arrives while the panel is open', async ({ api, openApp }) => {
  const page = await openApp({ viewport });

  await api.anonymous.post('/auth/sign-up', { email: 'newcomer@example.com' });

  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(/newcomer@example\.com.*\b\d{6}\b/s);
});

test("should set the gateway's payment outcome", async ({ api, openApp }) => {
  const page = await openApp({ viewport });
  const payments = page.getByRole('group', { name: 'Payments' });
  await expect(payments.getByLabel('Succeed')).toBeChecked();

  for (const [label, expected] of [['Fail', 'fail'], ['Stay pending', 'pending'], ['Succeed', 'succeed']]) {
    await payments.getByLabel(label).click();
    await expect.poll(async () => (await api.ctx.gateway.behaviour()).confirm).toBe(expected);
  }
});

test("should advance the server's and the app's clocks together", async ({ api, openApp }) => {
  const page = await openApp({ viewport });

  await page.getByRole('button', { name: '+1 day' }).click();

  await expect(page.getByText('1 d ahead')).toBeVisible();
  expect(api.ctx.clock.offsetMs()).toBe(86_400_000);
  await expect.poll(() => getMinutesAhead(getApp(page))).toBe(1440);
});

test("should follow the server's clock without the panel", async ({ api, openApp }) => {
  await api.advanceClock(90);

  const page = await openApp({ golfer: await api.createGolfer() });

  await expect.poll(() => getMinutesAhead(page)).toBe(90);
});

test('should link to the admin console', async ({ api, openApp }) => {
  const page = await openApp({ viewport });

  await expect(page.getByRole('link', { name: 'Open the admin console' })).toHaveAttribute('href', `${api.url}/admin`);
});

test.describe('with the seed', () => {
  test.use({ seed: true });

  test('should switch from one test login to another', async ({ openApp }) => {
    const page = await openApp({ viewport });

    for (const name of ['Morgan Reyes', 'Priya Nair']) {
      await Promise.all([
        page.waitForResponse(/\/profile$/), page.getByRole('button', { name }).click(),
      ]);
      await getApp(page).getByRole('button', { name: 'Your profile' }).click();
      await expect(getApp(page).getByRole('heading', { name })).toBeVisible();
    }
  });

  test('should name the seeded cities', async ({ openApp }) => {
    const page = await openApp({ viewport });

    await expect(page.getByRole('region', { name: 'Seeded cities' }).getByRole('listitem'))
      .toHaveText(['Scottsdale', 'Austin', 'Charlotte', 'Edinburgh']);
  });
});
