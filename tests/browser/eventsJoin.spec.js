import { readFile } from 'node:fs/promises';
import { SCHEDULED_NOTIFICATIONS_KEY } from '../../dev/preview/src/storageKeys.js';
import { getDateIn, getEventCard, test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

test('should seat a fourth golfer and tell a fifth that the event is full', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ capacity: 4 });
  await events.addPlayer(event);
  await events.addPlayer(event);
  const fifthPage = await openApp({ golfer: await api.createGolfer(), path: event.path });
  const fourthPage = await openApp({ golfer: await api.createGolfer(), path: event.path });
  await expect(fifthPage.getByText('3 of 4 going')).toBeVisible();

  await getButton(fourthPage, 'Join').click();
  await expect(fourthPage.getByText("You're going", { exact: true })).toBeVisible();
  await expect(fifthPage.getByText('4 of 4 going')).toBeVisible();
  await expect(fifthPage.getByText('Full', { exact: true })).toBeVisible();

  await getButton(fifthPage, 'Join').click();
  await expect(fifthPage.getByRole('dialog')).toContainText('This event is full.');
});

test('should refuse a handicap of 28 and show the limit of 20', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ handicapMax: 20 });
  const golfer = await api.createGolfer({ handicap: 28 });
  const page = await openApp({ golfer, path: event.path });

  await getButton(page, 'Join').click();

  await expect(page.getByRole('dialog')).toContainText('This event is for handicaps of 20.0 or better. Yours is 28.0.');
  expect((await events.getEvent(event)).goingCount).toBe(1);
});

test('should charge once for a paid seat', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ priceMinor: 9500 });
  const page = await openApp({ golfer: await api.createGolfer(), path: event.path });

  await getButton(page, 'Join').click();
  await expect(page.getByText(/Held for you for/)).toBeVisible();
  await getButton(page, 'Pay $95.00').click();
  await getButton(page, 'Confirm and pay $95.00').click();
  await getButton(page, 'View event').click();

  await expect(page.getByText('Paid $95.00', { exact: true })).toBeVisible();
  expect(await api.getGatewayIntents()).toMatchObject([{ amountMinor: 9500, status: 'succeeded' }]);
});

test('should state the refund before leaving, and then pay it', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ priceMinor: 9500 });
  const page = await openApp({ golfer: await events.addPlayer(event), path: event.path });

  await page.getByRole('button', { name: 'Leave event' }).click();
  await expect(page.getByRole('dialog')).toContainText("You'll get $95.00 back.");
  await getButton(page.getByRole('dialog'), 'Leave event').click();

  await expect(page.getByText('Refunded: $95.00')).toBeVisible();
  expect(await api.getGatewayIntents()).toMatchObject([{ amountMinor: 9500, status: 'refunded' }]);
});

test('should offer a freed seat to the golfer on the waitlist', async ({ api, events, openApp }) => {
  const event = await events.createEvent({ capacity: 2 });
  const player = await events.addPlayer(event);
  const page = await openApp({ golfer: await api.createGolfer(), path: event.path });

  await getButton(page, 'Join').click();
  await getButton(page, 'Join the waitlist').click();
  await expect(page.getByText('Number 1 in line')).toBeVisible();

  await player.post(`${event.path}/leave`).expect(200);
  await expect(page.getByText('Seat held', { exact: true })).toBeVisible();
  await getButton(page, 'Join').click();
  await expect(page.getByText("You're going", { exact: true })).toBeVisible();
});

test("should seat a player's invitee once the host approves the request", async ({ events, openApp }) => {
  const event = await events.createEvent({ visibility: 'private' });
  const player = await events.addPlayer(event, await events.addInvitee(event));
  const golfer = await events.addInvitee(event, player);
  const page = await openApp({ golfer, path: '/events' });

  await page.getByRole('tab', { name: 'My events' }).click();
  await getEventCard(page, 'Saturday foursome').click();
  await getButton(page, 'Request to join').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await event.host.post(`${event.path}/attendees/${golfer.id}/approve`).expect(200);
  await expect(page.getByText("You're going", { exact: true })).toBeVisible();
});

test('should move the reminders when the host changes the start', async ({ events, openApp }) => {
  const event = await events.createEvent({ startsAt: `${getDateIn(5)}T08:00` });
  const page = await openApp({ golfer: await events.addPlayer(event), path: event.path });
  const getReminderTimes = () => page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key))?.map(({ at }) => at),
    SCHEDULED_NOTIFICATIONS_KEY,
  );
  await expect.poll(getReminderTimes).toEqual([`${getDateIn(4)}T15:00:00.000Z`, `${getDateIn(5)}T13:00:00.000Z`]);

  await event.host.patch(event.path, { startsAt: `${getDateIn(5)}T09:30` }).expect(200);

  await expect.poll(getReminderTimes).toEqual([`${getDateIn(4)}T16:30:00.000Z`, `${getDateIn(5)}T14:30:00.000Z`]);
});

test('should export a calendar file', async ({ events, openApp }) => {
  const event = await events.createEvent();
  const page = await openApp({ golfer: await events.addPlayer(event), path: event.path });

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Saturday foursome');
});
