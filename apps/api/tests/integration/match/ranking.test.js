import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { availabilityGrid, availabilityMask } from '@teeward/rules/golfers/availability';
import { distanceBand, distanceKm, snapToHomeGrid } from '@teeward/rules/golfers/distance';
import { GENDERS, LEVELS } from '@teeward/rules/golfers/labels';
import { vibeMask, VIBES } from '@teeward/rules/golfers/vibes';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const handicap = fc.integer({ min: -100, max: 540 }).map((tenths) => tenths / 10);
const gender = fc.constantFrom(...Object.keys(GENDERS));
const level = fc.constantFrom(...Object.keys(LEVELS));
const radiusKm = fc.integer({ min: 5, max: 100 });
const seldom = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
const within = (degrees) => fc.integer({ min: -degrees * 100, max: degrees * 100 })
  .map((steps) => steps / 100);

const golferAround = ({ lat, lng, lngSpread }) => fc.record({
  handicap: fc.option(handicap),
  gender,
  level,
  radiusKm,
  vibeTags: fc.subarray(Object.keys(VIBES), { minLength: 1, maxLength: 5 }),
  availability: fc.oneof(fc.nat(3), fc.nat(2 ** 28 - 1)).map(availabilityGrid),
  homeLat: within(0.5).map((offset) => snapToHomeGrid(Math.max(-90, Math.min(90, lat + offset)))),
  homeLng: within(lngSpread).map((offset) => snapToHomeGrid(((lng + offset + 540) % 360) - 180)),
});

const filters = fc.record({
  range: seldom(fc.tuple(handicap, handicap)),
  gender: seldom(gender),
  level: seldom(level),
  radiusKm: seldom(radiusKm),
}).map(({ range, ...rest }) => ({
  ...rest, ...(range && { handicapMin: Math.min(...range), handicapMax: Math.max(...range) }),
}));

// The specification's wording, on plain lists: it shares no code with the server's masks.
const specScore = (a, b) => {
  const closeness = Math.max(0, 1 - Math.abs((a.handicap ?? 45) - (b.handicap ?? 45)) / 20);
  const sharedTags = a.vibeTags.filter((tag) => b.vibeTags.includes(tag)).length;
  const allTags = new Set([...a.vibeTags, ...b.vibeTags]).size;
  const [mine, theirs] = [a, b].map(({ availability }) => availability.flat());
  const sharedSlots = mine.filter((free, slot) => free && theirs[slot]).length;
  const fewerSlots = Math.min(mine.filter(Boolean).length, theirs.filter(Boolean).length);
  const overlap = fewerSlots && sharedSlots / fewerSlots;
  return 40 * closeness + 35 * (sharedTags / allTags) + 25 * overlap;
};

const kmBetween = (a, b) => (
  distanceKm({ lat: a.homeLat, lng: a.homeLng }, { lat: b.homeLat, lng: b.homeLng })
);

const specPool = (viewer, others, wanted) => others.filter((other) => (
  kmBetween(viewer, other) <= Math.min(viewer.radiusKm, other.radiusKm, wanted.radiusKm ?? 100)
  && (other.handicap ?? 45) >= (wanted.handicapMin ?? -10)
  && (other.handicap ?? 45) <= (wanted.handicapMax ?? 54)
  && other.gender === (wanted.gender ?? other.gender)
  && other.level === (wanted.level ?? other.level)
));

const replaceEveryoneWith = async (golfers) => {
  await api.db.run(sql`UPDATE users SET status = 'suspended' WHERE status = 'active'`);
  const rows = golfers.map((golfer) => ({
    ...golfer, vibes: vibeMask(golfer.vibeTags), slots: availabilityMask(golfer.availability),
  }));
  await api.db.run(sql`
    WITH g AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS g (id uuid, gender text, handicap numeric,
        level text, "vibeTags" text[], vibes int, slots int, "homeLat" float8, "homeLng" float8, "radiusKm" int)
    ), opened AS (INSERT INTO accounts (id, created_at) SELECT id, now() FROM g)
    INSERT INTO users (id, gender, handicap, level, vibe_tags, vibe_mask, availability_mask, home_lat,
      home_lng, radius_km, display_name, birth_year, home_label, muted_kinds, created_at)
    SELECT g.*, 'Sam R.', 1990, 'Somewhere', '{}', now() FROM g`);
};

describe('the ranking of candidates', () => {
  it.each([
    ['Scottsdale', { lat: 33.51, lng: -111.9, lngSpread: 0.5 }],
    ['the equator at Greenwich', { lat: 0, lng: 0, lngSpread: 0.5 }],
    ['the antimeridian in Fiji', { lat: -16.8, lng: 180, lngSpread: 0.5 }],
    ['Svalbard', { lat: 78.22, lng: 15.63, lngSpread: 3 }],
    ['the North Pole', { lat: 89.6, lng: 0, lngSpread: 180 }],
    ['the South Pole', { lat: -89.3, lng: 170, lngSpread: 90 }],
  ])('should follow the specification around %s', async (_name, place) => {
    const golfer = golferAround(place);
    const crowd = fc.array(golfer, { minLength: 250, maxLength: 250 });
    const poolSizes = [];

    const ranksAsSpecified = async (profile, profiles, wanted) => {
      const others = profiles.map((other) => ({ ...other, id: randomUUID() }));
      await replaceEveryoneWith(others);
      const viewer = await api.golfer(profile);
      const { candidates } = (await viewer.get('/candidates', wanted).expect(200)).body;

      const pool = specPool(profile, others, wanted);
      const bestFirst = pool.map((other) => specScore(profile, other)).sort((a, b) => b - a);
      expect(new Set(candidates.map(({ id }) => id)).size).toBe(Math.min(50, pool.length));
      candidates.forEach((candidate, rank) => {
        const other = pool.find(({ id }) => id === candidate.id);
        expect(specScore(profile, other)).toBeCloseTo(bestFirst[rank], 9);
        expect(candidate.score).toBe(Math.round(Number(bestFirst[rank].toFixed(9))));
        expect(candidate.distanceBand).toBe(distanceBand(kmBetween(profile, other)));
      });
      poolSizes.push(pool.length);
    };

    await fc.assert(fc.asyncProperty(golfer, crowd, filters, ranksAsSpecified), {
      seed: 18, numRuns: 20, unbiased: true, endOnFailure: true,
    });
    expect(Math.max(...poolSizes)).toBeGreaterThan(50);
  });
});
