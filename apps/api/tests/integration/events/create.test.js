import { describe, expect, it } from 'vitest';
import createEventHelpers from '../../support/events.js';
import { sendOverlapping } from '../../support/races.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const apiWithoutGateway = useTestApi({ gateway: null });
const { buildInput } = createEventHelpers(api);

const postEvent = async (overrides, profile) => (await api.golfer(profile)).post('/events', buildInput(overrides));

const EDINBURGH = { lat: 55.95, lng: -3.2 };

describe('creating an event', () => {
  it('should make a free public foursome from a title, a venue and a time', async () => {
    const { body } = await postEvent({ startsAt: '2030-06-01T07:40' });
    expect(body.event).toMatchObject({
      type: 'casual',
      visibility: 'public',
      capacity: 4,
      goingCount: 1,
      priceMinor: 0,
      myState: 'hosting',
      startsAt: '2030-06-01T07:40:00-07:00',
      endsAt: '2030-06-01T12:10:00-07:00',
      cityLabel: 'Scottsdale, Arizona, United States',
    });
  });

  it("should convert a time with an offset to the venue's zone", async () => {
    const { body } = await postEvent({ ...EDINBURGH, startsAt: '2030-06-01T00:00:00-07:00' });
    expect(body.event).toMatchObject({ startsAt: '2030-06-01T08:00:00+01:00', timeZone: 'Europe/London' });
  });

  it('should count guests but not a host who is not playing', async () => {
    const { body } = await postEvent({ hostPlays: false, guests: ['Sam', 'Lee'] });
    expect(body.event).toMatchObject({ goingCount: 2, players: [], guests: ['Sam', 'Lee'] });
  });

  it('should create one event when the same id is sent twice', async () => {
    const host = await api.golfer();
    const input = buildInput({ id: crypto.randomUUID() });
    await sendOverlapping(api, 'events', [1, 2].map(() => host.post('/events', input).expect(201)));
    expect((await host.get('/events/mine')).body.events).toHaveLength(1);
  });

  it.each([
    ['title', { title: 'Hi' }],
    ['capacity', { capacity: 1 }],
    ['capacity', { capacity: 201 }],
    ['capacity', { capacity: 2, guests: ['Sam', 'Lee'] }],
    ['startsAt', { startsIn: 0 }],
    ['startsAt', { ...EDINBURGH, startsAt: '2031-03-30T01:30' }],
    ['endsAt', { startsAt: '2030-06-01T07:40', endsAt: '2030-06-01T07:40' }],
    ['endsAt', { startsAt: '2030-06-01T07:40', endsAt: '2030-06-15T07:41' }],
    ['handicapMax', { handicapMin: 10, handicapMax: 9.9 }],
    ['priceMinor', { priceMinor: 12.5 }],
  ])('should name %s as the fault in %j', async (field, overrides) => {
    const { status, body } = await postEvent(overrides);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it('should require a payout account for a paid event', async () => {
    expect((await postEvent({ priceMinor: 9500 })).body.code).toBe('payout_account_required');
  });

  it.each([[0, 201], [9500, 503]])('should answer a price of %s with %s when no gateway is configured', async (priceMinor, status) => {
    const host = await apiWithoutGateway.golfer({ payout: true });
    expect((await host.post('/events', buildInput({ priceMinor }))).status).toBe(status);
  });

  it('should require a stated gender for a same-gender event', async () => {
    const { body } = await postEvent({ sameGenderOnly: true }, { gender: 'undisclosed' });
    expect(body.fields).toHaveProperty('sameGenderOnly');
  });
});
