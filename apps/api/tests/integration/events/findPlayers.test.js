import { describe, expect, it } from 'vitest';
import { DAY } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addPlayer, createEvent, getEvent, getNotificationTitles,
} = createEventHelpers(api);

const SATURDAY_MORNING = '2030-06-01T10:59';
let areaCount = 0;

/** Returns factories for events and opted-in golfers in an area that no other test uses. */
const createArea = () => {
  areaCount += 1;
  const lng = -122 + 3 * areaCount;
  return {
    addEvent: (overrides) => createEvent({
      lat: 40, lng, startsAt: SATURDAY_MORNING, ...overrides,
    }),
    addLocal: async (profile) => {
      const golfer = await api.golfer({ homeLat: 40, homeLng: lng, ...profile });
      await golfer.patch('/notifications/switches', { nearby: true }).expect(200);
      return golfer;
    },
  };
};

const findPlayers = async (event) => (await event.host.post(`${event.path}/find-players`)).body;

describe('Find a fourth', () => {
  it('should send a notification that is not an invite', async () => {
    const { addEvent, addLocal } = createArea();
    const event = await addEvent({ guests: ['Sam', 'Lee'] });
    const golfer = await addLocal();
    await findPlayers(event);
    expect(await getNotificationTitles(golfer)).toEqual(['1 spot open near you: Saturday foursome']);
    expect((await getEvent(event, golfer)).invite).toBeNull();
  });

  it('should skip golfers who are opted out, ineligible, far, busy, blocked or have left', async () => {
    const { addEvent, addLocal } = createArea();
    const event = await addEvent({ handicapMax: 20, sameGenderOnly: true });
    await (await addLocal()).patch('/notifications/switches', { nearby: false });
    await addLocal({ handicap: 20.1 });
    await addLocal({ gender: 'male' });
    await addLocal({ homeLat: 40.1, radiusKm: 10 });
    await addPlayer(await addEvent(), await addLocal());
    await api.block(await addLocal(), event.host);
    await (await addPlayer(event, await addLocal())).post(`${event.path}/leave`);
    await addLocal({ homeLat: 40.8, radiusKm: 100 });
    expect((await findPlayers(event)).alertedCount).toBe(1);
  });

  it('should skip a golfer whose overlapping event started days earlier', async () => {
    const { addEvent, addLocal } = createArea();
    const trip = await addEvent({ startsAt: '2030-05-20T08:00', endsAt: '2030-06-01T12:00' });
    await addPlayer(trip, await addLocal());
    expect((await findPlayers(await addEvent())).alertedCount).toBe(0);
  });

  it('should not count 11:00 as morning', async () => {
    const { addEvent, addLocal } = createArea();
    await addLocal();
    expect((await findPlayers(await addEvent({ startsAt: '2030-06-01T11:00' }))).alertedCount).toBe(0);
  });

  it('should alert the best twenty matches', async () => {
    const { addEvent, addLocal } = createArea();
    const worstMatch = await addLocal({ handicap: 30 });
    await Promise.all(Array.from({ length: 20 }, () => addLocal()));
    expect((await findPlayers(await addEvent())).alertedCount).toBe(20);
    expect(await getNotificationTitles(worstMatch)).toEqual([]);
  });

  it('should work once, not counting a try that found nobody', async () => {
    const { addEvent, addLocal } = createArea();
    const event = await addEvent();
    await findPlayers(event);
    await addLocal();
    expect([await findPlayers(event), await findPlayers(event)]).toMatchObject([{ alertedCount: 1 }, { code: 'wrong_state' }]);
  });

  it.each([[{ visibility: 'private' }, 'wrong_state'], [{ capacity: 2, guests: ['Sam'] }, 'full']])('should refuse %j', async (overrides, code) => {
    expect((await findPlayers(await createEvent(overrides))).code).toBe(code);
  });

  it('should alert a golfer three times in 24 hours, also with concurrent hosts', async () => {
    const { addEvent, addLocal } = createArea();
    const golfer = await addLocal();
    const [later, ...events] = await Promise.all(Array.from({ length: 7 }, () => addEvent()));
    await Promise.all(events.map(findPlayers));
    expect(await getNotificationTitles(golfer)).toHaveLength(3);
    api.clock.advance(DAY - 1);
    expect((await findPlayers(later)).alertedCount).toBe(0);
    api.clock.advance(1);
    expect((await findPlayers(later)).alertedCount).toBe(1);
  });
});
