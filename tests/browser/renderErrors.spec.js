import { expectHome } from './support/account.js';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';
import { getAlert, getButton } from './support/locators.js';

const LAST_PAGE = { success: true, pagination: { nextCursor: null } };

/** Opens the app with a row in the list at `apiPath` that throws when it is rendered. */
async function openWithMalformedRow({ api, openApp }, apiPath, body) {
  const { morgan } = await createChat(api);
  const page = await openApp({ golfer: morgan, path: 'about:blank' });
  // React logs each caught error, and `openApp` fails a test on any logged error.
  await page.addInitScript(() => { window.console.error = () => {}; });
  await page.route(`${api.url}${apiPath}*`, (route) => route.fulfill({ json: { ...LAST_PAGE, ...body } }));
  await page.goto('/');
  return page;
}

async function openCrashedShop(fixtures) {
  const page = await openWithMalformedRow(fixtures, '/listings', { listings: [{ id: 'listing-1' }] });
  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(page.getByText('This screen hit a problem')).toBeVisible();
  return page;
}

test('should keep the other tabs working after one screen crashes', async ({ api, openApp }) => {
  const page = await openCrashedShop({ api, openApp });

  await page.getByRole('tab', { name: 'Messages' }).click();

  await expect(getButton(page, /Tess Sandoval/)).toBeVisible();
});

test('should reload a crashed screen without its cached data on Try again', async ({ api, openApp }) => {
  const page = await openCrashedShop({ api, openApp });
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Nothing for sale yet')).toBeVisible();
});

test('should keep the screen working after its sheet crashes', async ({ api, openApp }) => {
  const page = await openWithMalformedRow({ api, openApp }, '/events/invitable', { events: [{ id: 'event-1', title: {}, startsAt: '2038-05-08T07:40:00-07:00' }] });
  await getButton(page, 'Connections').click();

  await getButton(page, /^Invite to event/).click();

  await expect(getAlert(page, 'This hit a problem')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expectHome(page);
});
