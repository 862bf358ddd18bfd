import { DAY } from '@teeward/rules/time';
import { expect, test } from './support/fixtures.js';
import {
  fillRequiredFields, getLastHostedEvent, hostEvent, pickDateOrTime, SATURDAY, seatPlayer,
} from './support/hosting.js';
import { clickButton } from './support/locators.js';

test('should create a foursome from a title, a venue and a time in the venue zone', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/events', timezoneId: 'Asia/Tokyo' });

  await clickButton(page, /^Create$/);
  await fillRequiredFields(page, 'Saturday foursome');
  await clickButton(page, 'Create event');

  await expect(page.getByRole('button', { name: 'Manage' })).toBeVisible();
  expect(await getLastHostedEvent(golfer)).toMatchObject({
    capacity: 4, priceMinor: 0, startsAt: `${SATURDAY}T07:40:00-07:00`, endsAt: `${SATURDAY}T12:10:00-07:00`,
  });
});

test('should save every optional field as typed', async ({ api, openApp }) => {
  const golfer = await api.createGolfer({ payout: true });
  const page = await openApp({ golfer, path: '/event-editor' });

  await fillRequiredFields(page, '  Club   match ');
  await page.getByRole('radio', { name: 'Competitive match' }).click();
  await pickDateOrTime(page, 'End time', '10:00');
  await page.getByLabel('Street address').fill('1 Cholla Rd');
  await page.getByLabel('Number of players').fill(' 8');
  await clickButton(page, 'Add a guest');
  await page.getByRole('textbox', { name: 'Guest 1' }).fill('Renée');
  await clickButton(page, 'Add a guest');
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByLabel('Lowest handicap').fill('+2,4');
  await page.getByLabel('Highest handicap').fill('18');
  await page.getByRole('switch', { name: 'Women only' }).click();
  await page.getByLabel('Price per player').fill('$ 12,5');
  await page.getByLabel('Description').fill('White tees.');
  await clickButton(page, 'Create event');

  await expect(page.getByText('Your event is ready')).toBeVisible();
  expect(await getLastHostedEvent(golfer)).toMatchObject({
    title: 'Club match',
    type: 'competitive',
    endsAt: `${SATURDAY}T10:00:00-07:00`,
    venueAddress: '1 Cholla Rd',
    capacity: 8,
    guests: ['Renée'],
    visibility: 'private',
    handicapMin: -2.4,
    handicapMax: 18,
    genderLimit: 'female',
    priceMinor: 1250,
    description: 'White tees.',
  });
});

test('should move the tee time and tell the players', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const event = await hostEvent(golfer);
  const player = await seatPlayer(event, await api.createGolfer());
  const page = await openApp({ golfer, path: `${event.path}/manage` });

  await clickButton(page, 'Edit');
  await pickDateOrTime(page, 'Start time', '09:00');
  await clickButton(page, 'Save changes');

  await expect(page.getByText('9:00 AM · Saguaro Links')).toBeVisible();
  await expect.poll(async () => (await api.getMails(player.email))[0].subject).toBe('New time for Saturday foursome');
});

test('should host again a week later and invite the same players', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const event = await hostEvent(golfer);
  const player = await seatPlayer(event, await api.createGolfer());
  await api.connectGolfers(golfer, player);
  const page = await openApp({ golfer, path: `${event.path}/manage` });

  await clickButton(page, 'Event options');
  await clickButton(page, /Host again/);
  await expect(page.getByRole('switch', { name: 'Invite the same players' })).toBeChecked();
  await clickButton(page, 'Create event');

  await expect(page.getByText('1 invite sent.')).toBeVisible();
  const repeat = await getLastHostedEvent(golfer);
  expect(Date.parse(repeat.startsAt) - Date.parse(event.startsAt)).toBe(7 * DAY);
  expect((await player.get(repeat.path)).body.event.myState).toBe('invited');
});
