import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createListing } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const DRIVER = 'TaylorMade Stealth 2';
const IRONS = 'Ping G425 irons, 5–PW';
const WEDGE = 'Vokey SM9 56°';
const POLO = 'Men’s piqué polo';
const BALLS = 'Titleist Pro V1, one dozen';

let seller;
let viewer;

const searchTitles = async (query) => {
  const response = await viewer.get('/listings', query).expect(200);
  return response.body.listings.map(({ title }) => title);
};

beforeAll(async () => {
  [seller, viewer] = await api.golfers(2, { payout: true });
  const listings = [
    {
      title: DRIVER, clubType: 'driver', hand: 'left', flex: 'stiff', loft: 10.5, priceMinor: 24000,
    },
    {
      title: IRONS, clubType: 'iron_set', hand: 'right', flex: 'regular', priceMinor: 42000,
    },
    {
      title: WEDGE, brand: 'Titleist', clubType: 'wedge', description: 'True loft, fresh grooves.', priceMinor: 8000,
    },
    {
      title: POLO, category: 'apparel', condition: 'new', priceMinor: 3800,
    },
    {
      title: BALLS, category: 'accessories', condition: 'new', priceMinor: 3800,
    },
    { title: 'Draft driver', status: 'draft' },
  ];
  for (const listing of listings) await createListing(seller, listing);
});

describe('listing search', () => {
  it.each([
    ['  STEALTH ', [DRIVER]],
    ['pique', [POLO]],
    ['PÍQUÉ', [POLO]],
    ["men's", [POLO]],
    ['tayl', [DRIVER]],
    ['taylor made', [DRIVER]],
    ['g-425', [IRONS]],
    ['425', [IRONS]],
    ['prov1', [BALLS]],
    ['wedges', [WEDGE]],
    ['titliest', [BALLS, WEDGE]],
    ['tailormade', [DRIVER]],
    ['drivr', [DRIVER]],
    ['drivver', [DRIVER]],
    ['grooves', [WEDGE]],
    ['used left-handed stiff driver', [DRIVER]],
    ['LH 10,5°', [DRIVER]],
    ['left', [DRIVER]],
    ['5 wedge', []],
    ['titleist driver', []],
    ["') | !x:* & \\", []],
  ])('should answer %j with %j', async (q, expected) => {
    expect(await searchTitles({ q })).toEqual(expected);
  });

  it.each([
    [{}, [BALLS, POLO, WEDGE, IRONS, DRIVER]],
    [{ category: 'apparel' }, [POLO]],
    [{ condition: 'new' }, [BALLS, POLO]],
    [{ clubType: 'driver', hand: 'left', flex: 'stiff' }, [DRIVER]],
    [{ hand: 'left', flex: 'regular' }, []],
    [{ minPriceMinor: 8000, maxPriceMinor: 24000 }, [WEDGE, DRIVER]],
    [{ q: 'titleist', category: 'clubs' }, [WEDGE]],
    [{ category: 'clubs', sort: 'price_asc' }, [WEDGE, DRIVER, IRONS]],
  ])('should filter by %j', async (query, expected) => {
    expect(await searchTitles(query)).toEqual(expected);
  });

  it.each([
    [{ sort: 'newest' }, [BALLS, POLO, WEDGE, IRONS, DRIVER]],
    [{ sort: 'price_asc' }, [POLO, BALLS, WEDGE, DRIVER, IRONS]],
    [{ sort: 'price_desc' }, [IRONS, DRIVER, WEDGE, BALLS, POLO]],
    [{ q: 'used' }, [WEDGE, IRONS, DRIVER]],
  ])('should page through %j without gaps or repeats', async (query, expected) => {
    const titles = [];
    let cursor;
    do {
      const { body } = await viewer.get('/listings', { ...query, limit: 1, cursor });
      titles.push(...body.listings.map(({ title }) => title));
      cursor = body.pagination.nextCursor;
    } while (cursor);

    expect(titles).toEqual(expected);
  });

  it('should hide the listings of a seller who blocked the viewer', async () => {
    const blocked = await api.golfer();
    await api.block(seller, blocked);

    expect((await blocked.get('/listings')).body.listings).toEqual([]);
  });
});
