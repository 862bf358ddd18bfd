import { confirmOnBadSignal, openPath, submitOnBadSignal } from './support/badSignal.js';
import { test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { fillRequiredFields } from './support/hosting.js';
import { getButton, getTextbox } from './support/locators.js';

test("should disable a player's writes offline and retry them after a 5xx", async ({ events, openApp }) => {
  const event = await events.createEvent();
  const golfer = await events.addInvitee(event);
  const fullEvent = await events.createEvent({ capacity: 2, guests: ['Sam'] });
  const page = await openApp({ golfer, path: event.path });

  await getButton(page, 'Decline').click();
  await confirmOnBadSignal(page, 'POST /events/:id/invites/decline', 'Decline invitation');
  await submitOnBadSignal(page, 'POST /events/:id/join', 'Join');
  await getButton(page, /Leave event/).click();
  await confirmOnBadSignal(page, 'POST /events/:id/leave', 'Leave event');

  await openPath(page, fullEvent.path);
  await expect(page.getByText('2 of 2 going')).toBeVisible();
  await getButton(page, 'Join').click();
  await confirmOnBadSignal(page, 'POST /events/:id/waitlist', 'Join the waitlist');
  await submitOnBadSignal(page, 'POST /conversations', 'Message host');
});

test("should disable a host's writes offline and retry them after a 5xx", async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/event-editor' });

  await fillRequiredFields(page, 'Dawn nine');
  await submitOnBadSignal(page, 'POST /events', 'Create event');
  await getButton(page, 'Manage').click();
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Title').fill('Dawn eighteen');
  await submitOnBadSignal(page, 'PATCH /events/:id', 'Save changes');

  await getButton(page, 'Announce').click();
  await getTextbox(page, 'Announcement').fill('Bring a hat.');
  await confirmOnBadSignal(page, 'POST /events/:id/announcements', 'Send announcement');
  await submitOnBadSignal(page, 'POST /events/:id/find-players', 'Alert nearby golfers');
});

test('should disable roster writes offline and retry them after a 5xx', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ visibility: 'private' });
  const player = await events.addInvitee(event, event.host, { displayName: 'Tess S.' });
  await events.addPlayer(event, player);
  for (const displayName of ['Vik R.', 'Robin K.']) {
    await events.startJoin(event, await events.addInvitee(event, player, { displayName }));
  }
  await api.connectGolfers(event.host, await api.createGolfer());
  const page = await openApp({ golfer: event.host, path: `${event.path}/manage` });

  await submitOnBadSignal(page, 'POST /events/:id/attendees/:userId/approve', 'Approve Vik R.');
  await submitOnBadSignal(page, 'POST /events/:id/attendees/:userId/decline', 'Decline Robin K.');
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeHidden();
  await getButton(page, 'Remove Tess S.').click();
  await confirmOnBadSignal(page, 'POST /events/:id/attendees/:userId/remove', 'Remove player');

  await getButton(page, 'Invite friends').click();
  await page.getByRole('checkbox').click();
  await confirmOnBadSignal(page, 'POST /events/:id/invites', 'Send 1 invite');

  await getButton(page, 'Event options').click();
  await getButton(page, /Cancel event/).click();
  await getTextbox(page, 'Reason (optional)').fill('Frost delay');
  await confirmOnBadSignal(page, 'POST /events/:id/cancel', 'Cancel for everyone');
});
