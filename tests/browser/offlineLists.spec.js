import { createLesson, payBooking, startBooking } from '../../apps/api/tests/support/academy.js';
import { buyListing, createListing } from '../../apps/api/tests/support/shop.js';
import { toFactoryApi } from './support/academy.js';
import { expectHome } from './support/account.js';
import {
  openPath, readStorage, restartOffline, SERVER_ERROR,
} from './support/badSignal.js';
import createChat from './support/chats.js';
import { test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

const selectTab = (name) => (page) => page.getByRole('tab', { name }).click();
const clickButton = (name) => (page) => getButton(page, name).click();

/**
 * Fills every list for one golfer. A list is shown by the deep link `path` and then `open`, loads
 * from a URL that ends in `apiPath`, and has a row with `text`.
 */
async function createLists(api, events) {
  const { morgan, tess, ...chat } = await createChat(api);
  await chat.sendAsTess({ text: 'See you at seven' });
  await api.anonymous.post(`/dev/users/${tess.id}/flags`, { isInstructor: true }).expect(200);
  const jordan = await api.createGolfer({ displayName: 'Jordan Lee', payout: true, isInstructor: true });
  await tess.post('/blocks', { blockedId: (await api.createGolfer({ displayName: 'Vik Raman' })).id }).expect(201);

  await events.createEvent({ host: jordan, title: 'Dawn nine' });
  const ownEvent = await events.createEvent({ host: tess, title: 'Twilight skins' });

  const createLessonOf = (instructor, title) => (
    createLesson({ ...toFactoryApi(api), golfer: () => instructor }, { title })
  );
  const ownLesson = await createLessonOf(tess, 'Wedge hour');
  await payBooking(morgan, await startBooking(morgan, ownLesson)).expect(200);
  await payBooking(tess, await startBooking(tess, await createLessonOf(jordan, 'Bunker basics'))).expect(200);

  await createListing(jordan, { title: 'Blade putter' });
  await buyListing(tess, await createListing(jordan, { title: 'Rain jacket' }));
  await buyListing(morgan, await createListing(tess, { title: 'Tour driver' }));

  const lists = [
    ['Match', '/match', '/candidates', 'Jordan Lee'],
    ['Connections', '/connections', '/connections', 'Morgan Reyes'],
    ['Invite to event', '/connections', '/invitable', 'Twilight skins', clickButton(/^Invite to event/)],
    ['Events', '/events', '/events', 'Dawn nine'],
    ['Shop', '/shop', '/listings', 'Blade putter'],
    ['Events map', '/events', '/pins', '2 events', clickButton('Show map')],
    ['Roster', `${ownEvent.path}/manage`, '/roster', 'Going (1)'],
    ['Invite friends', `${ownEvent.path}/manage`, '/invitees', 'Morgan Reyes', clickButton('Invite friends')],
    ['My events', '/events', '/events/mine', 'Twilight skins', selectTab('My events')],
    ['Academy', '/academy', '/offerings', 'Bunker basics'],
    ['Studio', '/studio', '/offerings/mine', 'Wedge hour'],
    ['My bookings', '/bookings', '/bookings', 'Bunker basics'],
    ['Lesson times', ownLesson.offeringPath, ownLesson.offeringPath, '1 of 1 booked'],
    ['Students', ownLesson.offeringPath, '/bookings', 'Morgan Reyes', clickButton(/1 of 1 booked/)],
    ["A seller's listings", `/sellers/${jordan.id}`, '/listings', 'Blade putter'],
    ['My listings', '/my-listings', '/listings/mine', 'Tour driver'],
    ['Purchases', '/orders?role=buyer', '/orders', 'Rain jacket'],
    ['Sales', '/orders?role=seller', '/orders', 'Tour driver'],
    ['Earnings', '/earnings', '/earnings', '$112.50 less $8.00 fee'],
    ['To ship', '/orders/to-ship', '/to-ship', 'Tour driver'],
    ['Notifications', '/notifications', '/notifications', 'Wedge hour'],
    ['Chat', chat.path, '/messages', 'See you at seven'],
    ['Messages', '/messages', '/conversations', 'You: See you at seven'],
    ['Saved addresses', '/addresses', '/addresses', '12 Fairway Dr'],
    ['Blocked golfers', '/settings/blocked', '/blocks', 'Vik Raman'],
  ].map(([name, path, apiPath, text, open]) => ({
    name, path, apiPath, text, open,
  }));
  return { golfer: tess, lists };
}

async function openList(page, { path, open }) {
  await openPath(page, path);
  await open?.(page);
}

const expectRow = (page, { text }) => (
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
);

test.describe.configure({ timeout: 360_000 });

test('should open every list from the cache after a cold start offline', async ({ api, events, openApp }) => {
  const { golfer, lists: allLists } = await createLists(api, events);
  // The Invite sheets are part of a write, so their buttons are disabled offline.
  const lists = allLists.filter(({ name }) => !name.startsWith('Invite'));
  const page = await openApp({ golfer });
  await expectHome(page);
  for (const list of lists) {
    await test.step(`${list.name}, online`, async () => {
      await openList(page, list);
      await expectRow(page, list);
    });
  }
  await expect.poll(() => readStorage(page)).toContain('Vik Raman');

  await restartOffline(page, api);

  const banner = getButton(page, 'Retry connection').last();
  await expect(banner).toBeVisible();
  for (const list of lists) {
    await test.step(`${list.name}, offline`, async () => {
      await openList(page, list);
      await expectRow(page, list);
      await expect(banner).toBeVisible();
    });
  }
});

test('should offer Retry on every list after a 5xx', async ({ api, events, openApp }) => {
  const { golfer, lists } = await createLists(api, events);
  const page = await openApp({ golfer, path: 'about:blank' });
  let failingPath = lists[0].apiPath;
  await page.route(`${api.url}/**`, (route, request) => (
    failingPath && new URL(request.url()).pathname.endsWith(failingPath)
      ? route.fulfill(SERVER_ERROR)
      : route.fallback()
  ));
  await page.goto('/');
  await expectHome(page);

  const expectRowAfterRetry = async (list) => {
    failingPath = list.apiPath;
    await openList(page, list);
    await expect(getButton(page, 'Retry')).toBeVisible();
    failingPath = null;
    await getButton(page, 'Retry').click();
    await expectRow(page, list);
  };
  for (const list of lists) await test.step(list.name, () => expectRowAfterRetry(list));
});
