import Chance from 'chance';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createListing } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const MAX_PRICE = 5000;
const COMPARED_ROW_COUNT = 120;

// Listing `number` is created after the smaller ones, and has the word "every<k>" if k divides it.
const chance = new Chance('prices');
const LISTINGS = Array.from({ length: 30_000 }, (_, index) => ({
  number: index + 1, price: chance.integer({ min: 1, max: MAX_PRICE }),
}));

const COMPARATORS = {
  newest: (first, second) => second.number - first.number,
  price_asc: (first, second) => first.price - second.price || first.number - second.number,
  price_desc: (first, second) => second.price - first.price || second.number - first.number,
};

let viewer;

beforeAll(async () => {
  viewer = await api.golfer();
  const template = await createListing(await api.golfer({ payout: true }), { priceMinor: 99_999 });
  await api.db.run(sql`
    INSERT INTO listings (id, seller_id, price_minor, shipping_minor, quantity, highest_quantity, created_at, status,
      title, category, condition, currency, photos, ships_to, search_terms)
    SELECT gen_random_uuid(), seller_id, price, 0, 1, 1, created_at, status, number, category, condition, currency, photos, ships_to,
      array_to_tsvector(ARRAY(SELECT 'every' || k FROM unnest(ARRAY[10, 250, 5000]) k WHERE number % k = 0))
    FROM listings, json_to_recordset(${JSON.stringify(LISTINGS)}) AS generated (number integer, price integer)
    WHERE id = ${template.id} ORDER BY number`);
});

const fetchNumbers = async (query) => {
  const numbers = [];
  let cursor;
  do {
    const { body } = await viewer.get('/listings', { ...query, cursor }).expect(200);
    numbers.push(...body.listings.map(({ title }) => Number(title)));
    cursor = body.pagination.nextCursor;
  } while (cursor && numbers.length < COMPARED_ROW_COUNT);
  return numbers;
};

describe('a search of 30,000 listings with random prices', () => {
  it('should equal filtering and sorting every row, for any term, price range and sort', async () => {
    const expectSameListings = async (step, bounds, sort) => {
      const [minPriceMinor, maxPriceMinor] = [Math.min(...bounds), Math.max(...bounds)];
      const expectedNumbers = LISTINGS
        .filter(({ number }) => number % step === 0)
        .filter(({ price }) => price >= minPriceMinor && price <= maxPriceMinor)
        .sort(COMPARATORS[sort])
        .map(({ number }) => number);

      const numbers = await fetchNumbers({
        q: step > 1 ? `every${step}` : '', minPriceMinor, maxPriceMinor, sort,
      });

      expect(numbers).toEqual(expectedNumbers.slice(0, COMPARED_ROW_COUNT));
    };

    const arbitraryPrice = fc.integer({ min: 1, max: MAX_PRICE });
    await fc.assert(fc.asyncProperty(
      fc.constantFrom(1, 10, 250, 5000),
      fc.tuple(arbitraryPrice, arbitraryPrice),
      fc.constantFrom(...Object.keys(COMPARATORS)),
      expectSameListings,
    ), { seed: 1, numRuns: 80 });
  });
});
