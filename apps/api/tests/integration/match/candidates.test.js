import sql from 'sql-template-tag';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { availabilityGrid } from '@teeward/rules/golfers/availability';
import { DAY } from '@teeward/rules/time';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

beforeEach(async () => { await api.db.run(sql`UPDATE users SET status = 'suspended'`); });

const candidatesOf = async (viewer, filters) => (
  (await viewer.get('/candidates', filters).expect(200)).body.candidates
);
const idsOf = (golfers) => golfers.map(({ id }) => id);
const stackOf = async (viewer, filters) => idsOf(await candidatesOf(viewer, filters));
const kmNorth = (km) => ({ homeLat: 33.51 + km / 111.2 });

describe('GET /candidates', () => {
  it('should give public fields, the score, a band and shared times, and nothing else', async () => {
    const viewer = await api.golfer({ handicap: 10, vibeTags: ['relaxed', 'walking'], availability: availabilityGrid(0b0011) });
    const other = await api.golfer({
      ...kmNorth(8), handicap: 15, vibeTags: ['walking'], availability: availabilityGrid(0b1110),
    });
    expect(await candidatesOf(viewer)).toEqual([{
      id: other.id,
      displayName: other.displayName,
      photoUrl: null,
      gender: 'female',
      handicap: 15,
      level: 'intermediate',
      vibeTags: ['walking'],
      isInstructor: false,
      isShop: false,
      shopName: null,
      score: 60,
      distanceBand: '5-15',
      sharedSlots: availabilityGrid(0b0010),
    }]);
  });

  it("should need both golfers' radii, which the radius filter can only narrow", async () => {
    const viewer = await api.golfer({ radiusKm: 40 });
    const traveller = await api.golfer({ ...kmNorth(20), radiusKm: 100 });
    await api.golfer({ ...kmNorth(20), radiusKm: 10 });
    await api.golfer({ ...kmNorth(60), radiusKm: 100 });
    expect(await stackOf(viewer)).toEqual([traveller.id]);
    expect(await stackOf(viewer, { radiusKm: 100 })).toEqual([traveller.id]);
    expect(await stackOf(viewer, { radiusKm: 15 })).toEqual([]);
  });

  it('should order equal scores by id, however near they live', async () => {
    const viewer = await api.golfer();
    const twins = await Promise.all([1, 4, 9, 14, 22, 35].map((km) => api.golfer(kmNorth(km))));
    expect(await stackOf(viewer)).toEqual(idsOf(twins).sort());
  });

  it('should bring a pass back after 30 days, and never a Connect or a connection', async () => {
    const [viewer, passed, chosen, friend] = await api.golfers(4);
    await viewer.post('/swipes', { toUserId: passed.id, action: 'pass' });
    await viewer.post('/swipes', { toUserId: chosen.id, action: 'connect' });
    await api.connect(viewer, friend);
    api.clock.advance(30 * DAY - 1);
    expect(await stackOf(viewer)).toEqual([]);
    api.clock.advance(1);
    expect(await stackOf(viewer)).toEqual([passed.id]);
  });

  it('should hide a blocker and the golfer they blocked from each other', async () => {
    const [blocker, blocked, bystander] = await api.golfers(3);
    await api.block(blocker, blocked);
    expect(await stackOf(blocker)).toEqual([bystander.id]);
    expect(await stackOf(blocked)).toEqual([bystander.id]);
  });

  it('should show a golfer only to her own gender when she asks for that', async () => {
    const shy = await api.golfer({ ownGenderOnly: true });
    const woman = await api.golfer();
    const man = await api.golfer({ gender: 'male' });
    expect(await stackOf(woman)).toContain(shy.id);
    expect(await stackOf(man, { gender: 'female' })).toEqual([woman.id]);
  });

  it('should read filters as people type them, and count no handicap as 45', async () => {
    const viewer = await api.golfer();
    const newcomer = await api.golfer({ handicap: null, level: 'new' });
    const regular = await api.golfer({ handicap: 14.2, gender: 'male' });
    expect(await stackOf(viewer, { handicapMin: '14,2', handicapMax: ' 14.2 ', level: '' })).toEqual([regular.id]);
    expect(await stackOf(viewer, { handicapMin: 45, handicapMax: 45 })).toEqual([newcomer.id]);
    expect(await stackOf(viewer, { gender: ' Male' })).toEqual([regular.id]);
    expect(await stackOf(viewer, { level: 'NEW' })).toEqual([newcomer.id]);
  });

  it.each([
    [{ handicapMin: 20, handicapMax: 10 }, "The highest handicap can't be below the lowest."],
    [{ handicapMax: 55 }, 'A handicap runs from +10 to 54.'],
    [{ radiusKm: 4 }, 'The radius in km must be a whole number from 5 to 100.'],
    [{ radiusKm: 5.5 }, 'The radius in km must be a whole number from 5 to 100.'],
    [{ gender: 'any' }, 'Choose a gender.'],
  ])('should refuse %j', async (filters, message) => {
    const { body } = await (await api.golfer()).get('/candidates', filters).expect(400);
    expect(body.message).toBe(message);
  });
});
