import { test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

const WEST_VENUE = { lat: 33.51, lng: -112.05 };
const EAST_VENUE = { lat: 33.51, lng: -111.8 };

let page;

// A marker has no bounding box at the moment when the map re-renders, so callers poll.
const getMarkerX = async (name) => (await getButton(page, name).boundingBox())?.x;
const getMarkerDistance = async () => await getMarkerX('2 events: Early nine and 1 more') - await getMarkerX('Solo round');

test.beforeEach(async ({ api, events, openApp }) => {
  await events.createEvent({ title: 'Solo round', ...WEST_VENUE });
  await events.createEvent({ title: 'Early nine', ...EAST_VENUE });
  await events.createEvent({ title: 'Late nine', ...EAST_VENUE });
  page = await openApp({ golfer: await api.createGolfer(), path: '/events', hasTouch: true });
  await getButton(page, 'Show map').click();
  // The venues are 23.2 km apart, and the map fits 80 km into 390 points.
  await expect.poll(getMarkerDistance).toBeCloseTo(113, 0);
});

test('should open an event from its pin', async () => {
  await getButton(page, 'Solo round').tap();

  await expect(page.getByRole('heading', { name: 'Solo round' })).toBeVisible();
});

test('should list the events that share a pin', async () => {
  await getButton(page, '2 events: Early nine and 1 more').tap();
  await page.getByRole('dialog', { name: '2 events here' }).getByRole('button', { name: 'Late nine' }).click();

  await expect(page.getByRole('heading', { name: 'Late nine' })).toBeVisible();
});

test('should double the scale with the zoom button', async () => {
  await getButton(page, 'Zoom in').click();

  await expect.poll(getMarkerDistance).toBeCloseTo(226, 0);
});

test('should pan with a drag', async () => {
  const initialX = await getMarkerX('Solo round');

  await page.mouse.move(60, 620);
  await page.mouse.down();
  await page.mouse.move(280, 620, { steps: 22 });
  await page.mouse.up();

  await expect.poll(async () => await getMarkerX('Solo round') - initialX).toBeGreaterThan(190);
});

test('should zoom with a pinch', async () => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) => session.send('Input.dispatchTouchEvent', {
    type, touchPoints: offsets.map((offset) => ({ x: 195 + offset, y: 560 })),
  });

  // The first part of the movement only activates the gesture, so the scale grows less than 4×.
  await dispatchTouches('touchStart', [-40, 40]);
  for (let offset = 50; offset <= 160; offset += 10) await dispatchTouches('touchMove', [-offset, offset]);
  await dispatchTouches('touchEnd', []);

  await expect.poll(getMarkerDistance).toBeGreaterThan(190);
});
