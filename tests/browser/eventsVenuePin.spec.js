import { test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

test('should save the point that the host taps on the map', async ({ events, openApp }) => {
  const event = await events.createEvent({ lat: 33.51, lng: -111.9 });
  const page = await openApp({ golfer: event.host, path: event.path });
  await getButton(page, 'More').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Move the pin').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();

  // The map is 358 × 422 points and 40 km wide, so this is 16 km west and 6 km south of the pin.
  await page.getByRole('group', { name: 'Map of the venue' }).click({ position: { x: 36, y: 265 } });
  await getButton(page, 'Use this spot').click();
  await expect(getButton(page, 'Location: Phoenix, Arizona, United States')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect.poll(() => events.getEvent(event))
    .toMatchObject({ lat: expect.closeTo(33.456, 2), lng: expect.closeTo(-112.072, 2) });
});
