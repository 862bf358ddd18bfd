import { after, DAY } from '@teeward/rules/time';
import { SCOTTSDALE } from '../../apps/api/tests/support/profiles.js';
import { buyListing, createListing } from '../../apps/api/tests/support/shop.js';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';

const getThread = (page) => page.getByRole('log', { name: 'Messages' });

const createEvent = async (host) => (await host.post('/events', {
  title: 'Saturday foursome', venueName: 'Saguaro Links', ...SCOTTSDALE, startsAt: after(new Date(), 3 * DAY),
}).expect(201)).body.event;

/** Opens Morgan's chat with Tess, who then invites her to a new event. */
const receiveInvite = async (api, openApp) => {
  const { morgan, tess, path } = await createChat(api);
  const event = await createEvent(tess);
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

test('should keep seat counts live on an event opened from its card', async ({ api, openApp }) => {
  const { page, eventPath } = await receiveInvite(api, openApp);
  await page.getByRole('button', { name: 'Saturday foursome' }).click();
  await expect(page.getByText('1 of 4 going')).toBeVisible();

  await (await api.createGolfer()).post(`${eventPath}/join`).expect(200);

  await expect(page.getByText('2 of 4 going')).toBeVisible();
});

test('should put an event card in the chat after Invite to event in Connections', async ({ api, openApp }) => {
  const { morgan } = await createChat(api);
  await createEvent(morgan);
  const page = await openApp({ golfer: morgan, path: '/connections' });

  await page.getByText('Invite to event').click();
  await page.getByRole('radio', { name: 'Saturday foursome' }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();
  await page.getByRole('button', { name: 'Message Tess Sandoval' }).click();

  await expect(getThread(page)).toContainText('Saturday foursome');
});

test('should send a listing card from Message seller', async ({ api, openApp }) => {
  const listing = await createListing(await api.createGolfer({ payout: true }), { title: 'Tour driver' });
  const page = await openApp({ golfer: await api.createGolfer(), path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Message seller' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is the headcover included?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(getThread(page)).toContainText('Tour driver');
  await expect(page.getByRole('button', { name: 'Remove listing' })).toHaveCount(0);
});

test('should mark the card of a sold listing', async ({ api, openApp }) => {
  const {
    morgan, tess, path, sendAsTess,
  } = await createChat(api);
  const listing = await createListing(tess);
  await sendAsTess({ card: { type: 'listing', id: listing.id } });
  await buyListing(await api.createGolfer(), listing);

  const page = await openApp({ golfer: morgan, path });

  await expect(getThread(page)).toContainText('Sold');
});
