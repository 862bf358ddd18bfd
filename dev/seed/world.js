import Chance from 'chance';
import { DateTime } from 'luxon';
import { before } from '@teeward/rules/time';
import sweep from '../../apps/api/jobs/sweep.js';
import confirmPayment from '../../apps/api/services/checkout/checkout.confirm.service.js';
import sendOwedRefunds from '../../apps/api/services/payments/payments.sendOwedRefunds.service.js';
import { CITIES } from './cities.js';
import seedCommunity from './community.js';
import { uploadGearPhotos } from './pictures/upload.js';

/**
 * The argument of each area's seed. Areas call the real services, with input parsed by the route's
 * schema, so the seed can hold nothing that a golfer could not have made.
 *
 * @typedef {object} World
 * @property {object} ctx The service context, at the current time. It sends no mail.
 * @property {(instant: Date | string) => object} at `ctx`, with a clock that runs from `instant`.
 * @property {(ms: number) => object} ago `ctx`, with its clock `ms` behind: `world.ago(3 * DAY)`.
 * @property {(city: string, days: number, time: string) => string} localTime The ISO instant at
 *   which a city's clocks show `time`, `days` from today: `localTime('austin', -7, '07:40')`.
 * @property {(city: string, weekday: number) => number} daysUntil 1 to 7 days, to the city's next
 *   Monday (1) … Sunday (7).
 * @property {typeof CITIES} cities By key: scottsdale, austin, charlotte and edinburgh.
 * @property {Record<string, object>} golfers Viewers, as services take them, by their key in
 *   roster.js. Each also has its `key`, `city` and `email`; sellers have `hasPayoutAccount`.
 * @property {(city: string) => object[]} golfersIn A city's golfers, without the test logins,
 *   which each area refers to by key.
 * @property {(owner: object, kind: string, color?: string) => Promise<string[]>} gearPhotos
 *   Uploads two views and returns their URLs. Kinds: driver, fairwayWood, hybrid, irons, wedge,
 *   putter, polo, jacket, cap, shoes, glove, standBag, balls, rangefinder, pushCart. Colors:
 *   black, white, grey, navy, blue, green, red, orange, yellow, pink, tan.
 * @property {(payer: object, payment: { id: string }, ctx?: object) => Promise<object>} pay
 *   Pays through the stand-in gateway, at the time of `ctx`.
 * @property {(ctx?: object) => Promise<void>} sweep Acts on the deadlines that have passed at the
 *   time of `ctx`, and sends the refunds that are owed.
 * @property {Chance.Chance} chance Seeded, so every developer gets the same community.
 */

/** @returns {Promise<World>} */
export default async function createWorld(liveCtx) {
  const { clock, jobs } = liveCtx;
  const enqueue = (tx, queue, items) => jobs.enqueue(tx, queue, queue === 'mail' ? [] : items);
  const ctx = { ...liveCtx, jobs: { ...jobs, enqueue } };
  const ago = (ms) => ({ ...ctx, clock: { now: () => before(clock.now(), ms) } });
  const today = (city) => DateTime.fromJSDate(clock.now(), { zone: CITIES[city].timeZone });
  const golfers = await seedCommunity(ago);

  return {
    ctx,
    ago,
    at: (instant) => ago(clock.now() - new Date(instant)),
    localTime: (city, days, time) => {
      const [hour, minute] = time.split(':').map(Number);
      return today(city).plus({ days }).startOf('day').set({ hour, minute })
        .toISO({ suppressMilliseconds: true });
    },
    daysUntil: (city, weekday) => ((weekday - today(city).weekday + 6) % 7) + 1,
    cities: CITIES,
    golfers: Object.fromEntries(golfers.map((golfer) => [golfer.key, golfer])),
    golfersIn: (city) => golfers.filter((golfer) => golfer.city === city && !golfer.isTestLogin),
    gearPhotos: (owner, kind, color) => uploadGearPhotos(ctx, owner, kind, color),
    pay: (payer, payment, when = ctx) => confirmPayment(when, payer, payment.id),
    sweep: async (when = ctx) => {
      await sweep(when);
      await sendOwedRefunds(when);
    },
    chance: new Chance('teeward'),
  };
}
