import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import {
  fillRequiredFields, getLastHostedEvent, hostEvent, seatPlayer,
} from './support/hosting.js';
import { clickButton, expectText } from './support/locators.js';

test('should refund both players of a cancelled event, after a gateway outage', async ({ api, openApp }) => {
  const golfer = await api.createGolfer({ payout: true });
  const event = await hostEvent(golfer, { priceMinor: 9500 });
  await seatPlayer(event, await api.createGolfer());
  await seatPlayer(event, await api.createGolfer());
  await api.setGatewayBehaviour({ refund: 'fail' });
  const page = await openApp({ golfer, path: `${event.path}/manage` });

  await clickButton(page, 'Event options');
  await clickButton(page, 'Cancel event');
  await expectText(page, '2 tickets will be refunded: $190.00 in all.');
  await page.getByLabel('Reason').fill('Course flooded');
  await clickButton(page, 'Cancel and refund');
  await expectText(page, 'Cancelled: Course flooded');
  await expectText(page, '2 refunds on the way');

  await api.setGatewayBehaviour({ refund: 'succeed' });
  await api.advanceClock(0);
  await expect(page.getByText('on the way')).toBeHidden();
  expect((await api.getGatewayIntents()).map(({ status }) => status)).toEqual(['refunded', 'refunded']);
  expect((await golfer.get(event.path)).body.event.status).toBe('cancelled');
});

test('should fill a Saturday foursome after someone drops out', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const event = await hostEvent(golfer, { guests: ['Sam', 'Lee'] });
  const leaver = await seatPlayer(event, await api.createGolfer());
  const neighbour = await api.createGolfer({ displayName: 'Vik Raman' });
  await neighbour.patch('/notifications/switches', { nearby: true }).expect(200);
  const page = await openApp({ golfer, path: `${event.path}/manage` });
  await expectText(page, '4 of 4 going');

  await leaver.post(`${event.path}/leave`).expect(200);
  await expectText(page, 'Find a fourth');
  await clickButton(page, 'Alert nearby golfers');
  await expectText(page, 'We alerted 1 golfer nearby.');

  const neighbourPage = await openApp({ golfer: neighbour });
  await clickButton(neighbourPage, /^Notifications/);
  await neighbourPage.getByText('1 spot open near you').click();
  await clickButton(neighbourPage, /^Join$/);

  await expectText(page, '4 of 4 going');
  await expect(page.getByRole('button', { name: 'Remove Vik Raman' })).toBeVisible();
});

test('should run a 72-player paid scramble', async ({ api, openApp }) => {
  const golfer = await api.createGolfer({ payout: true });
  const page = await openApp({ golfer, path: '/event-editor' });
  const players = await Promise.all(Array.from({ length: 72 }, (_, index) => (
    api.createGolfer(index === 71 ? { displayName: 'Zoë Quist' } : {})
  )));

  await test.step('create it and sell out', async () => {
    await fillRequiredFields(page, 'Charity scramble');
    await page.getByRole('radio', { name: 'Tournament' }).click();
    await page.getByLabel('Number of players').fill('72');
    await page.getByRole('switch', { name: "I'm playing" }).click();
    await page.getByLabel('Price per player').fill('95');
    await clickButton(page, 'Create event');
    await expectText(page, 'Your event is ready');
    const event = await getLastHostedEvent(golfer);
    await Promise.all(players.map((player) => seatPlayer(event, player)));
    await clickButton(page, 'Manage');
    await expectText(page, '$6,840.00');
  });

  await test.step('announce to everyone', async () => {
    await clickButton(page, 'Announce');
    await page.getByRole('textbox', { name: 'Announcement' }).fill('Shotgun start at 8.');
    await clickButton(page, 'Send announcement');
    await expectText(page, 'Announcement sent');
    await expect.poll(async () => (
      (await api.getMails()).filter(({ text }) => text.includes('Shotgun start')).length
    )).toBe(72);
  });

  await test.step('export the roster', async () => {
    await clickButton(page, 'Event options');
    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, /Export roster/)]);
    const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
    expect([lines[0], lines.length]).toEqual(['\ufeffName,Status,Handicap,Level,Paid (USD)', 73]);
  });

  await test.step('find and remove a player', async () => {
    await page.getByLabel('Search players').fill('zoe quist');
    await clickButton(page, 'Remove Zoë Quist');
    await expectText(page, "They'll get $95.00 back.");
    await clickButton(page, 'Remove player');
    await expectText(page, '71 paid · $95.00 in refunds');
  });
});
