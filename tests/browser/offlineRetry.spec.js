import { readdirSync, readFileSync } from 'node:fs';
import { getToastRetry, SERVER_ERROR } from './support/badSignal.js';
import { expect, test } from './support/fixtures.js';
import { fillRequiredFields } from './support/hosting.js';
import { getAlert, getButton, getTextbox } from './support/locators.js';

// The app sends these by itself, and a failure needs nothing from the user.
const BACKGROUND_WRITES = [
  'POST /auth/refresh', 'POST /auth/sign-out', 'POST /conversations/:id/read', 'POST /notifications/read',
];

const readFiles = (directory, namePattern) => readdirSync(new URL(directory, import.meta.url))
  .filter((name) => namePattern.test(name))
  .map((name) => readFileSync(new URL(directory + name, import.meta.url), 'utf8'))
  .join('\n');

test('should have a bad-signal test for every documented write route', () => {
  const writeRoutes = readFiles('../../docs/api/', /\.md$/).match(/(?<=^## `)(POST|PUT|PATCH|DELETE) [^`]+/gm);
  const specSource = readFiles('./', /^offlineWrites/);

  expect(writeRoutes.filter((route) => !specSource.includes(`'${route}'`))).toEqual(BACKGROUND_WRITES);
});

test('should not send a form that is submitted from the keyboard while offline', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/profile/payout' });
  await getTextbox(page, 'Payout account ID').fill('acct_12345');
  const methods = [];
  page.on('request', (request) => methods.push(request.method()));
  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry connection')).toBeVisible();

  await getTextbox(page, 'Payout account ID').press('Enter');

  await expect(getButton(getAlert(page, "You're offline"), 'Retry')).toBeVisible();
  expect(methods).not.toContain('PUT');
});

test('should remove Retry when the failed input is edited', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/profile/payout' });
  await page.route(`${api.url}/profile/payout-account`, (route) => route.fulfill(SERVER_ERROR));
  await getTextbox(page, 'Payout account ID').fill('acct_12345');
  await getButton(page, 'Save payout account').click();
  await expect(getToastRetry(page)).toBeVisible();

  await getTextbox(page, 'Payout account ID').fill('acct_67890');

  // Shorter than the toast's own duration.
  await expect(getToastRetry(page)).toBeHidden({ timeout: 3000 });
});

test('should create one event, with the later edits, when the first response times out', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/event-editor' });
  await fillRequiredFields(page, 'Dawn nine');
  await page.route(`${api.url}/events`, async (route) => {
    await route.fetch();
    await route.abort('timedout');
  }, { times: 1 });
  await getButton(page, 'Create event').click();
  await expect(getToastRetry(page)).toBeVisible();

  await getTextbox(page, 'Title').fill('Dawn eighteen');
  await getButton(page, 'Create event').click();

  await expect(getButton(page, 'Manage')).toBeVisible();
  expect((await golfer.get('/events/mine')).body.events).toMatchObject([{ title: 'Dawn eighteen' }]);
});
