import { restartOffline } from './support/badSignal.js';
import { getDateIn, getEventCard, test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

test('should open the cached list after an offline start, with Join disabled', async ({ api, events, openApp }) => {
  await events.createEvent();
  const page = await openApp({ golfer: await api.createGolfer(), path: '/events' });
  await page.waitForFunction(() => localStorage.getItem('teeward.cache')?.includes('Saturday foursome'));

  await restartOffline(page, api);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await getEventCard(page, 'Saturday foursome').click();
  await expect(page.getByText('1 of 4 going')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeDisabled();
});

test('should let a beginner with no handicap find and join a women-only round', async ({ api, events, openApp }) => {
  await events.createEvent({ title: 'Club medal', sameGenderOnly: true, handicapMax: 18 });
  await events.createEvent({ title: 'Mixed scramble' });
  await events.createEvent({ title: 'First nine', sameGenderOnly: true });
  const golfer = await api.createGolfer({ gender: 'female', handicap: null, level: 'beginner' });
  const page = await openApp({ golfer, path: '/events' });
  await expect(getEventCard(page, 'Club medal')).toBeVisible();

  await getButton(page, 'Filters').click();
  await page.getByRole('switch', { name: 'I can join' }).click();
  await page.getByRole('switch', { name: 'Women only' }).click();
  await getButton(page, 'Show events').click();
  await expect(getEventCard(page, 'Club medal')).toBeHidden();
  await expect(getEventCard(page, 'Mixed scramble')).toBeHidden();

  await getEventCard(page, /First nine.*Women only/).click();
  await expect(page.getByText('No handicap needed')).toBeVisible();
  await getButton(page, 'Join').click();
  await expect(page.getByText("You're going", { exact: true })).toBeVisible();
});

test('should open a chat with the host from an event', async ({ api, events, openApp }) => {
  const event = await events.createEvent();
  const page = await openApp({ golfer: await api.createGolfer(), path: event.path });

  await page.getByText('Message host').click();

  await expect(page).toHaveURL(/conversations/);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('should search by venue while typing', async ({ api, events, openApp }) => {
  await events.createEvent({ title: 'Dawn patrol', venueName: 'Cañada Verde' });
  await events.createEvent({ title: 'Twilight nine' });
  const page = await openApp({ golfer: await api.createGolfer(), path: '/events' });
  await expect(getEventCard(page, 'Twilight nine')).toBeVisible();

  await page.getByRole('textbox', { name: 'Search events' }).pressSequentially(' CANADA ');

  await expect(getEventCard(page, 'Twilight nine')).toBeHidden();
  await expect(getEventCard(page, 'Dawn patrol')).toBeVisible();
});

test("should list another city's events in venue time", async ({ api, events, openApp }) => {
  await events.createEvent({
    title: 'Links day', lat: 55.95, lng: -3.04, startsAt: `${getDateIn(5)}T10:20`,
  });
  const page = await openApp({ golfer: await api.createGolfer(), path: '/events' });

  await getButton(page, 'Change the area').click();
  await page.getByRole('button', { name: 'Town or city' }).click();
  await expect(page.getByRole('textbox', { name: 'Search towns and cities' })).toBeFocused();
  await page.keyboard.type('edinb');
  await getButton(page, 'Edinburgh, Scotland, United Kingdom').click();
  await getButton(page, 'Show events').click();

  await expect(getEventCard(page, /10:20 AM Links day.*Musselburgh time/)).toBeVisible();
});
