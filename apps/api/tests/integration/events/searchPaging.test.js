import sql from 'sql-template-tag';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { listEvents } from '../../../services/admin/eventQueries.js';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent } = createEventHelpers(api);
const EVENT_COUNT = 3000;
let viewer;

// Event n is titled n and starts nth. Every 100th has a rare venue; every 1,000th is 30 km away.
beforeAll(async () => {
  viewer = await api.golfer({ radiusKm: 25 });
  const template = await createEvent();
  await api.db.run(sql`
    INSERT INTO events (id, host_id, title, type, visibility, venue_name, lat, lng, time_zone, starts_at, ends_at,
      venue_starts_at, venue_ends_at, venue_date, promised_start, capacity, going_count, host_plays, guests,
      price_minor, currency, search_text, created_at)
    SELECT gen_random_uuid(), host_id, n, CASE WHEN n % 700 = 0 THEN 'outing' ELSE type END, visibility, venue_name,
      CASE WHEN n % 1000 = 0 THEN lat - 0.27 ELSE lat END, lng, time_zone, starts_at + n * interval '1 second', ends_at,
      venue_starts_at, venue_ends_at, venue_date, promised_start, capacity, 0, false, guests, price_minor, currency,
      CASE WHEN n % 100 = 0 THEN 'links pinehurst 𠮷野 东京' ELSE 'links' END, created_at - n * interval '1 second'
    FROM events, generate_series(1, ${EVENT_COUNT}) n WHERE id = ${template.id}`);
});

const RARE_NUMBERS = Array.from({ length: EVENT_COUNT / 100 }, (_, index) => (index + 1) * 100);
const NEARBY_RARE_NUMBERS = RARE_NUMBERS.filter((number) => number % 1000 !== 0);

const toNumbers = (events) => events.map(({ title }) => Number(title));

const fetchAllNumbers = async (query) => {
  const { events, pagination } = (await viewer.get('/events', query).expect(200)).body;
  if (!pagination.hasMore) return toNumbers(events);
  const rest = await fetchAllNumbers({ ...query, cursor: pagination.nextCursor });
  return [...toNumbers(events), ...rest];
};

describe('searching 3,000 nearby events', () => {
  it.each(['Pinehurst', 'hurst', 'LINKS pine', 'h', 'st', '东京', '京', '𠮷野'])('should page through every match of "%s"', async (q) => {
    expect(await fetchAllNumbers({ q })).toEqual(NEARBY_RARE_NUMBERS);
  });

  it('should not match words that are only adjacent', async () => {
    expect(await fetchAllNumbers({ q: 'linkspine' })).toEqual([]);
  });

  it('should combine a rare term with a filter', async () => {
    expect(await fetchAllNumbers({ q: 'pinehurst', type: 'outing' })).toEqual([700, 1400, 2100, 2800]);
  });

  it('should ignore a search without letters or digits', async () => {
    expect(await fetchAllNumbers({ q: "%'!", type: 'outing' })).toEqual([700, 1400, 2100, 2800]);
  });

  it('should return the same matches as map pins', async () => {
    const { body } = await viewer.get('/events/pins', { q: 'pinehurst' }).expect(200);

    expect(toNumbers(body.pins)).toEqual(NEARBY_RARE_NUMBERS);
  });

  it('should return every match in the console', async () => {
    const { rows } = await listEvents(api.ctx, { q: 'hurst', limit: 50 });

    expect(toNumbers(rows)).toEqual(RARE_NUMBERS);
  });
});
