import { after, DAY } from '@teeward/rules/time';
import createEventHelpers from '../../../apps/api/tests/support/events.js';
import { test as baseTest } from './fixtures.js';

/** Adds the `events` fixture: the integration tests' event helpers, bound to this test's API. */
export const test = baseTest.extend({
  events: ({ api }, use) => use(
    createEventHelpers({
      clock: api.ctx.clock, golfer: api.createGolfer, connect: api.connectGolfers,
    }),
  ),
});

/** Returns the 'YYYY-MM-DD' date in Arizona, `dayCount` days from now. */
export const getDateIn = (dayCount) => (
  after(new Date(), dayCount * DAY).toLocaleDateString('en-CA', { timeZone: 'America/Phoenix' })
);

export const getEventCard = (page, title) => page.getByRole('button', { name: title });
