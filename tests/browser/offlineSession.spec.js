import createExpiredToken from '../../apps/api/tests/support/expiredToken.js';
import { PASSWORD } from '../../apps/api/tests/support/profiles.js';
import { CREDENTIALS_KEY } from '../../dev/preview/src/storageKeys.js';
import { expectHome, expectWelcome, signIn } from './support/account.js';
import { openPath, readStorage } from './support/badSignal.js';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';

test('should refresh once when many requests and the socket meet an expired token', async ({ api, openApp }) => {
  const { morgan, path, sendAsTess } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });
  // With a cached profile, the next start opens the socket and sends every request at once.
  await expect.poll(() => readStorage(page)).toContain('Tess Sandoval');
  await page.evaluate(([key, accessToken]) => {
    const credentials = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({ ...credentials, accessToken }));
  }, [CREDENTIALS_KEY, createExpiredToken(api, morgan)]);

  const statuses = [];
  page.on('response', (response) => statuses.push(response.status()));
  const socketFrames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => socketFrames.push(payload)));
  const refreshRoutes = [];
  await page.route(`${api.url}/auth/refresh`, (route) => { refreshRoutes.push(route); });
  await page.reload();

  // The refresh is held until the socket and several requests have all been rejected.
  await expect.poll(() => socketFrames.join()).toContain('unauthenticated');
  await expect.poll(() => statuses.filter((status) => status === 401).length).toBeGreaterThan(4);
  await refreshRoutes[0].continue();

  await sendAsTess({ text: 'Still on for Saturday?' });
  await expect(getButton(page, 'Still on for Saturday?')).toBeVisible();
  await getTextbox(page, 'Message').fill('Yes');
  await getButton(page, 'Send').click();
  await expect.poll(() => socketFrames.join()).toContain('"text":"Yes"');
  expect(refreshRoutes).toHaveLength(1);
});

test('should return to Welcome when the refresh is rejected', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  await api.anonymous.post('/auth/sign-out', { refreshToken: golfer.refreshToken }).expect(200);

  await expectWelcome(await openApp({ golfer }));
});

test('should keep no chat or draft for the next account after signing out offline', async ({ api, openApp }) => {
  const { morgan, path, sendAsTess } = await createChat(api);
  const next = await api.createGolfer({ homeLat: 56.34, homeLng: -2.8 });
  await sendAsTess({ text: 'Gate code 4711' });
  const page = await openApp({ golfer: morgan, path });
  await expect(getButton(page, 'Gate code 4711')).toBeVisible();
  await getTextbox(page, 'Message').fill('Unfinished reply');
  await openPath(page, '/settings');
  await expect.poll(() => readStorage(page)).toContain('Unfinished reply');

  await page.context().setOffline(true);
  await getButton(page, /^Sign out/).click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectWelcome(page);
  await page.context().setOffline(false);
  await signIn(page, next.email, PASSWORD);
  await expectHome(page);
  await page.getByRole('tab', { name: 'Messages' }).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain(next.email);
  expect(await readStorage(page)).not.toMatch(/Gate code|Unfinished reply|Morgan Reyes/);
});
