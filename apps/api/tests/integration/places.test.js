import { describe, expect, it } from 'vitest';
import useTestApi from '../support/testApi.js';

const api = useTestApi();

const SCOTTSDALE = {
  name: 'Scottsdale',
  label: 'Scottsdale, Arizona, United States',
  lat: 33.50921,
  lng: -111.89903,
  country: 'US',
  timeZone: 'America/Phoenix',
};

describe('GET /places', () => {
  it('should search before onboarding, eight places at most', async () => {
    const account = await api.account();
    expect((await account.get('/places', { q: 'scottsdale az' })).body.places).toEqual([SCOTTSDALE]);
    expect((await account.get('/places', { q: 'san' })).body.places).toHaveLength(8);
  });

  it("should answer a point with its town's centre, never the point itself", async () => {
    const account = await api.account();
    expect((await account.get('/places', { lat: '33,4942', lng: -111.9261 })).body.places).toEqual([SCOTTSDALE]);
  });

  it.each([
    [{}, 'Type a town or city.'],
    [{ lat: 33 }, 'Type a town or city.'],
    [{ lat: 91, lng: 0 }, 'Choose a place.'],
    [{ q: 's\0' }, 'The town or city needs at least 2 characters.'],
    [{ q: 'a'.repeat(101) }, 'The town or city can have at most 100 characters.'],
  ])('should refuse %j', async (query, message) => {
    const account = await api.account();
    expect(await account.get('/places', query)).toMatchObject({ status: 400, body: { message } });
  });
});
