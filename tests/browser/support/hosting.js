import { DateTime } from 'luxon';
import { SCOTTSDALE } from '../../../apps/api/tests/support/profiles.js';
import { expect } from './fixtures.js';
import { clickButton } from './locators.js';

/** The ISO date of next week's Saturday, which is always more than 24 hours ahead. */
export const SATURDAY = DateTime.now().plus({ weeks: 1 }).set({ weekday: 6 }).toISODate();

/** Creates an event through the API and returns its detail, with its `path`. */
export const hostEvent = async (host, overrides) => {
  const { body } = await host.post('/events', {
    title: 'Saturday foursome', venueName: 'Saguaro Links', ...SCOTTSDALE, startsAt: `${SATURDAY}T07:40`, ...overrides,
  }).expect(201);
  return { ...body.event, path: `/events/${body.event.id}` };
};

export const seatPlayer = async (event, golfer) => {
  const { payment } = (await golfer.post(`${event.path}/join`).expect(200)).body;
  if (payment) await golfer.post(`/payments/${payment.id}/confirm`).expect(200);
  return golfer;
};

/** Returns the detail of the hosted event with the latest start. */
export const getLastHostedEvent = async (host) => {
  const path = `/events/${(await host.get('/events/mine', { state: 'hosting' })).body.events.at(-1).id}`;
  return { ...(await host.get(path)).body.event, path };
};

export const pickDateOrTime = async (page, label, value) => {
  await clickButton(page, new RegExp(`^${label}:`));
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByLabel(label).fill(value);
  await clickButton(sheet, 'Done');
  await expect(sheet).toBeHidden();
};

export const fillRequiredFields = async (page, title) => {
  await page.getByLabel('Title').fill(title);
  await pickDateOrTime(page, 'Date', SATURDAY);
  await pickDateOrTime(page, 'Start time', '07:40');
  await page.getByLabel('Course or venue').fill('Saguaro Links');
  await clickButton(page, /^Location:/);
  await page.getByLabel('Search towns and cities').fill('scottsdale');
  await clickButton(page, 'Scottsdale, Arizona, United States');
};
