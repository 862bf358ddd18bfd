import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { listListings } from '../../../services/admin/listingQueries.js';
import insertNumberedListings from '../../support/numberedListings.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const ROW_COUNT = 30_000;
let viewer;

// Listing n costs n.
beforeAll(async () => {
  viewer = await api.golfer();
  await insertNumberedListings(api, Array.from({ length: ROW_COUNT }, (_, index) => index + 1));
});

const fetchPrices = async (query, pageCount) => {
  const { body } = await viewer.get('/listings', query).expect(200);
  const prices = body.listings.map(({ priceMinor }) => priceMinor);
  const cursor = body.pagination.nextCursor;
  if (!cursor || pageCount === 1) return prices;
  return [...prices, ...await fetchPrices({ ...query, cursor }, pageCount - 1)];
};

describe('paging a search of 30,000 listings', () => {
  it.each([[10, 140], [250, 120], [5000, 6]])('should return every %ith listing, newest first', async (step, length) => {
    const expectedPrices = Array.from({ length }, (_, index) => ROW_COUNT - index * step);

    expect(await fetchPrices({ q: `every${step}` }, 7)).toEqual(expectedPrices);
  });

  it('should find a price range that only the oldest listings are in', async () => {
    expect(await fetchPrices({ maxPriceMinor: 3 }, 1)).toEqual([3, 2, 1]);
  });

  it('should combine a search with a narrow price range', async () => {
    expect(await fetchPrices({ q: 'every10', maxPriceMinor: 30 }, 1)).toEqual([30, 20, 10]);
  });

  it('should combine a rare search with a wide price range', async () => {
    expect(await fetchPrices({ q: 'every5000', maxPriceMinor: 15_000 }, 1)).toEqual([15_000, 10_000, 5000]);
  });

  it.each([[10, 20], [250, 20], [5000, 6]])('should return every %ith listing in the console', async (step, length) => {
    const expectedPrices = Array.from({ length }, (_, index) => ROW_COUNT - index * step);

    const { rows } = await listListings(api.ctx, { q: `every${step}`, limit: 20 });

    expect(rows.map(({ priceMinor }) => priceMinor)).toEqual(expectedPrices);
  });

  it('should sort a rare search by price', async () => {
    expect(await fetchPrices({ q: 'every5000', sort: 'price_asc', minPriceMinor: 20_000 }, 1))
      .toEqual([20_000, 25_000, 30_000]);
  });
});
