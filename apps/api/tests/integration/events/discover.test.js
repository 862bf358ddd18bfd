import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, createEvent, startJoin,
} = createEventHelpers(api);

let areaCount = 0;

/** Returns a viewer and an event factory in an area that no other test uses. */
const createArea = async (profile) => {
  areaCount += 1;
  const point = { lat: 40, lng: -122 + 3 * areaCount };
  const viewer = await api.golfer({ homeLat: point.lat, homeLng: point.lng, ...profile });
  const addEvent = (title, overrides) => createEvent({ title, ...point, ...overrides });
  return { viewer, addEvent };
};

const listTitles = async (viewer, query, path = '/events') => (
  (await viewer.get(path, query).expect(200)).body.events.map(({ title }) => title)
);

describe('discovering events', () => {
  it('should list only upcoming public events within the radius, soonest first', async () => {
    const { viewer, addEvent } = await createArea({ radiusKm: 40 });
    await addEvent('Later', { startsIn: 2 * DAY, lat: 40.35 });
    await addEvent('Sooner', { startsIn: DAY });
    await addEvent('Too far', { lat: 40.37 });
    await addEvent('Private', { visibility: 'private' });
    await addEvent('Started', { startsIn: HOUR });
    const cancelled = await addEvent('Cancelled');
    await cancelled.host.post(`${cancelled.path}/cancel`);
    api.clock.advance(HOUR);
    expect(await listTitles(viewer)).toEqual(['Sooner', 'Later']);
  });

  it('should page through events that start at the same time', async () => {
    const { viewer, addEvent } = await createArea();
    await Promise.all(['One', 'Two', 'Three'].map((title) => addEvent(title)));
    const { body } = await viewer.get('/events', { limit: 2 });
    const rest = await listTitles(viewer, { cursor: body.pagination.nextCursor });
    expect([...body.events.map(({ title }) => title), ...rest].sort()).toEqual(['One', 'Three', 'Two']);
  });

  it.each([
    [{ type: 'outing' }, ['Charity day']],
    [{ free: true }, ['Dawn nine']],
    [{ q: '  PINON charity ' }, ['Charity day']],
    [{ from: '2030-07-01', to: '2030-07-01' }, ['Charity day']],
    [{ from: '2030-07-02' }, ['Dawn nine']],
  ])('should filter by %j', async (query, expected) => {
    const { viewer, addEvent } = await createArea();
    await addEvent('Charity day', {
      type: 'outing', priceMinor: 9500, venueName: 'Piñon Hills', startsAt: '2030-07-01T23:30',
    });
    await addEvent('Dawn nine', { startsAt: '2030-07-02T00:10' });
    expect(await listTitles(viewer, query)).toEqual(expected);
  });

  it('should keep only joinable events under canJoin', async () => {
    const { viewer, addEvent } = await createArea({ handicap: null });
    await addEvent('Open', { handicapMin: 30 });
    await addEvent('Full', { capacity: 2, guests: ['Sam'] });
    await addEvent('Low handicaps', { handicapMax: 36 });
    await addPlayer(await addEvent('Already going'), viewer);
    await startJoin(await addEvent('Last seat held', { capacity: 2, priceMinor: 500 }), await api.golfer());
    expect(await listTitles(viewer, { canJoin: true })).toEqual(['Open']);
  });

  it('should keep only same-gender events under sameGenderOnly', async () => {
    const { viewer, addEvent } = await createArea();
    await addEvent('Mixed');
    await addEvent('Women only', { sameGenderOnly: true });
    expect(await listTitles(viewer, { sameGenderOnly: true })).toEqual(['Women only']);
  });

  it('should browse another city', async () => {
    await createEvent({ title: 'Links day', lat: 55.95, lng: -3.2 });
    expect(await listTitles(await api.golfer(), { lat: 55.9, lng: -3.1 })).toEqual(['Links day']);
  });

  it.each([['female', ['Women only'], 200], ['male', [], 404]])('should show a women-only round to a %s golfer as %j', async (gender, titles, status) => {
    const { viewer, addEvent } = await createArea({ gender });
    const event = await addEvent('Women only', { sameGenderOnly: true });
    expect(await listTitles(viewer)).toEqual(titles);
    expect((await viewer.post(`${event.path}/join`)).status).toBe(status);
  });

  it('should return a pin for each visible event', async () => {
    const { viewer, addEvent } = await createArea();
    await addEvent('Pinned');
    await api.block((await addEvent('Blocked host')).host, viewer);
    expect((await viewer.get('/events/pins')).body).toMatchObject({ pins: [{ title: 'Pinned', lat: 40, spotsLeft: 3 }], hasMore: false });
  });
});

describe('my events', () => {
  it('should sort each event into its list', async () => {
    const golfer = await api.golfer();
    const inviteTo = async (event, inviter) => {
      await api.connect(inviter, golfer);
      await inviter.post(`${event.path}/invites`, { toUserIds: [golfer.id] }).expect(201);
    };
    await createEvent({ title: 'hosting', host: golfer });
    await addPlayer(await createEvent({ title: 'going' }), golfer);
    await addPlayer(await createEvent({ title: 'past', startsIn: HOUR }), golfer);
    const invited = await createEvent({ title: 'invited' });
    await inviteTo(invited, invited.host);
    const requested = await createEvent({ title: 'requested', visibility: 'private' });
    await inviteTo(requested, await addPlayer(requested, await addInvitee(requested)));
    await startJoin(requested, golfer);
    const full = await createEvent({ title: 'waitlisted', capacity: 2, guests: ['Sam'] });
    await golfer.post(`${full.path}/waitlist`);
    api.clock.advance(DAY);

    for (const state of ['hosting', 'going', 'invited', 'requested', 'waitlisted', 'past']) {
      expect(await listTitles(golfer, { state }, '/events/mine')).toEqual([state]);
    }
  });
});
