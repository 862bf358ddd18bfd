import { after, DAY } from '@teeward/rules/time';
import { SCOTTSDALE } from '../../apps/api/tests/support/profiles.js';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';

const getThread = (page) => page.getByRole('log', { name: 'Messages' });

/** Opens Morgan's chat with Tess, who then invites her to a new event. */
const receiveInvite = async (api, openApp) => {
  const { morgan, tess, path } = await createChat(api);
  const { event } = (await tess.post('/events', {
    title: 'Saturday foursome', venueName: 'Saguaro Links', ...SCOTTSDALE, startsAt: after(new Date(), 3 * DAY),
  }).expect(201)).body;
  const page = await openApp({ golfer: morgan, path });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await tess.post(`/events/${event.id}/invites`, { toUserIds: [morgan.id] }).expect(201);
  await expect(getThread(page)).toContainText('3 spots left');
  return { page, morgan, eventPath: `/events/${event.id}` };
};

test('should accept an invitation from its card', async ({ api, openApp }) => {
  const { page, morgan, eventPath } = await receiveInvite(api, openApp);

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(getThread(page)).toContainText('Going');
  expect((await morgan.get(eventPath)).body.event.myState).toBe('going');
});

test('should decline an invitation from its card', async ({ api, openApp }) => {
  const { page, morgan, eventPath } = await receiveInvite(api, openApp);

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Decline invitation' }).click();

  await expect(page.getByRole('button', { name: 'Decline' })).toHaveCount(0);
  expect((await morgan.get(eventPath)).body.event.invite.state).toBe('declined');
});

test('should update the spots left on a card when another golfer joins', async ({ api, openApp }) => {
  const { page, eventPath } = await receiveInvite(api, openApp);

  await (await api.createGolfer()).post(`${eventPath}/join`).expect(200);

  await expect(getThread(page)).toContainText('2 spots left');
});
