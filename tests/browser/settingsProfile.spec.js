import { selectCity } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';

test('should save edits to the profile fields', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/profile' });

  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Display name').fill('  Zoë   Ångström ');
  await getTextbox(page, 'Birth year').fill('1975');
  await page.getByRole('radio', { name: 'Nonbinary' }).click();
  await page.getByRole('switch', { name: 'Show me only to golfers of my gender' }).click();
  await page.getByRole('switch', { name: 'No handicap yet' }).click();
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await page.getByRole('checkbox', { name: 'Learning' }).click();
  await page.getByRole('button', { name: /^Home area/ }).click();
  await selectCity(page, 'toronto', 'Toronto, Ontario, Canada');
  await page.getByRole('slider', { name: 'Travel radius' }).click({ position: { x: 1, y: 22 } });
  await page.getByRole('checkbox', { name: 'Monday evening' }).click();
  await getButton(page, 'Save profile').click();

  await expect(page.getByRole('heading', { name: 'Zoë Ångström' })).toBeVisible();
  const { user } = (await golfer.get('/profile')).body;
  expect(user).toMatchObject({
    birthYear: 1975,
    gender: 'nonbinary',
    ownGenderOnly: true,
    handicap: null,
    level: 'beginner',
    vibeTags: ['relaxed', 'walking', 'learning'],
    homeLabel: 'Toronto, Ontario, Canada',
    homeCountry: 'CA',
    radiusKm: 5,
  });
  expect(user.availability[0]).toEqual([false, false, false, true]);
});

test('should ask before discarding profile edits', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/profile/edit' });
  await getTextbox(page, 'Display name').fill('Robin K.');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getTextbox(page, 'Display name')).toHaveValue('Robin K.');
});

test('should save the typed edits on Retry after a failed request', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/profile' });
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Display name').fill('Robin K.');
  await page.route(`${api.url}/profile`, (route) => (route.request().method() === 'PATCH' ? route.abort() : route.continue()));
  await getButton(page, 'Save profile').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('heading', { name: 'Robin K.' })).toBeVisible();
});

test('should save the payout account and return to the previous screen', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/profile' });

  await page.getByRole('button', { name: /^Payout account/ }).click();
  await getTextbox(page, 'Payout account ID').fill(' acct_4417 ');
  await getButton(page, 'Save payout account').click();

  await expect(getButton(page, 'Payout account Ready for payouts')).toBeVisible();
  expect((await golfer.get('/profile')).body.user.payoutAccountId).toBe('acct_4417');
});

test('should open the screen of each profile menu row', async ({ api, openApp }) => {
  const expectedPaths = {
    Connections: '/connections',
    'My bookings': '/bookings',
    'Apply as an instructor': '/apply/instructor',
    Orders: '/orders',
    'Saved addresses': '/addresses',
    'My listings': '/my-listings',
    Earnings: '/earnings',
    'Apply as a pro shop': '/apply/shop',
  };
  const page = await openApp({ golfer: await api.createGolfer(), path: '/profile' });

  for (const [name, expectedPath] of Object.entries(expectedPaths)) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(expectedPath);
    await getButton(page, 'Back').click();
  }
});
