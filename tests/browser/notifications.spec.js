import decideApplication from '../../apps/api/services/academy/applications.decide.service.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';

const waitForSocket = (api) => expect.poll(() => api.ctx.io.of('/').sockets.size).toBe(1);

async function createMatch(api, golfer) {
  const other = await api.createGolfer({ displayName: 'Jordan L.' });
  await golfer.post('/swipes', { toUserId: other.id, action: 'connect' });
  await other.post('/swipes', { toUserId: golfer.id, action: 'connect' });
}

async function approveInstructor(api, golfer) {
  const { body } = await golfer.post('/applications', { role: 'instructor', details: 'Teaching professional since 2015.' });
  await decideApplication(api.ctx, body.application.id, { state: 'approved' });
}

test("should update the bell's count when a notification arrives", async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer });
  await waitForSocket(api);

  await approveInstructor(api, golfer);

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('should show the instructor tag as soon as the application is approved', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/profile' });
  await waitForSocket(api);

  await approveInstructor(api, golfer);

  await expect(page.getByText('Verified instructor', { exact: true })).toBeVisible();
});

test("should clear the bell's count after the inbox is viewed", async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  await createMatch(api, golfer);
  const page = await openApp({ golfer });

  await getButton(page, 'Notifications, 1 unread').click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('should open the chat from a match notification', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  await createMatch(api, golfer);
  const [conversation] = (await golfer.get('/conversations')).body.conversations;
  const page = await openApp({ golfer, path: '/notifications' });

  await page.getByRole('button', { name: /Jordan L\./ }).click();

  await expect(page).toHaveURL(new RegExp(conversation.id));
});

test('should save each notification switch', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/settings/notifications' });

  await page.getByRole('switch', { name: 'Invitations' }).click();
  await page.getByRole('switch', { name: 'Nearby rounds that need a player' }).click();

  await expect.poll(async () => (await golfer.get('/notifications/switches')).body.switches)
    .toMatchObject({ invite: false, nearby: true, match: true });
});
