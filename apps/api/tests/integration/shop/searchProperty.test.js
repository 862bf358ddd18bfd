import Chance from 'chance';
import fc from 'fast-check';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import insertNumberedListings from '../../support/numberedListings.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const MAX_PRICE = 5000;
const COMPARED_ROW_COUNT = 120;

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
  await insertNumberedListings(api, LISTINGS.map(({ price }) => price));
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
