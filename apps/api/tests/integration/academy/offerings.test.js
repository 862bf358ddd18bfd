import { randomUUID } from 'node:crypto';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import setFlags from '../../../services/people/profile.setFlags.service.js';
import {
  buildOfferingInput, createInstructor, createLesson, createOffering, createPaidLesson,
  fetchBooking, requestBooking,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const listTitles = async (golfer, query, path = '/offerings') => (
  (await golfer.get(path, query).expect(200)).body.offerings.map(({ title }) => title)
);

describe('publishing an offering', () => {
  it("should store the offering with its venue's time zone", async () => {
    const instructor = await createInstructor(api);
    expect(await createOffering(instructor, { kind: ' Clinic ' })).toMatchObject({
      kind: 'clinic', priceMinor: 9500, currency: 'USD', timeZone: 'America/Phoenix', active: true, sessions: [],
    });
  });

  it('should refuse a golfer who is not a verified instructor', async () => {
    const golfer = await api.golfer({ payout: true });
    const response = await golfer.post('/offerings', buildOfferingInput());
    expect([response.status, response.body.code]).toEqual([403, 'forbidden']);
  });

  it('should require a payout account for a paid offering', async () => {
    const instructor = await createInstructor(api, { payout: false });
    const response = await instructor.post('/offerings', buildOfferingInput({ priceMinor: 1 }));
    expect([response.status, response.body.code]).toEqual([403, 'payout_account_required']);
  });

  it('should require a payout account to put a price on a free offering', async () => {
    const instructor = await createInstructor(api, { payout: false });
    const { id } = await createOffering(instructor, { priceMinor: 0 });
    const response = await instructor.patch(`/offerings/${id}`, { priceMinor: 1 });
    expect(response.body.code).toBe('payout_account_required');
  });

  it('should create one offering for a repeated client id', async () => {
    const instructor = await createInstructor(api);
    const id = randomUUID();
    await Promise.all([createOffering(instructor, { id }), createOffering(instructor, { id })]);
    expect(await listTitles(instructor, {}, '/offerings/mine')).toHaveLength(1);
  });

  it.each([
    ['kind', 'seminar'], ['title', 'ab'], ['title', 'x'.repeat(81)], ['priceMinor', -1], ['priceMinor', 9.5], ['lat', 91],
  ])('should name the field when %s is invalid', async (field, value) => {
    const instructor = await createInstructor(api);
    const response = await instructor.post('/offerings', buildOfferingInput({ [field]: value })).expect(400);
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});

describe('listing offerings', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await api.golfer({ homeLat: 30.27, homeLng: -97.74, radiusKm: 40 });
    const instructor = await createInstructor(api);
    const offerings = [
      ['Distant lesson', 'lesson', 5000, 30.72],
      ['Free clinic', 'clinic', 0, 30.27],
      ['Private lesson', 'lesson', 5000, 30.27],
      ['Season package', 'coaching', 5001, 30.45],
    ];
    for (const [title, kind, priceMinor, lat] of offerings) {
      api.clock.advance(1);
      await createOffering(instructor, {
        title, kind, priceMinor, lat, lng: -97.74,
      });
    }
  });

  it.each([
    [{}, ['Season package', 'Private lesson', 'Free clinic']],
    [{ kind: 'clinic' }, ['Free clinic']],
    [{ maxPriceMinor: 0 }, ['Free clinic']],
    [{ maxPriceMinor: 5000 }, ['Private lesson', 'Free clinic']],
    [{ kind: 'lesson', radiusKm: 50 }, ['Private lesson']],
    [{ kind: 'lesson', radiusKm: 51 }, ['Private lesson', 'Distant lesson']],
  ])('should apply the filters %j', async (query, expected) => {
    expect(await listTitles(viewer, query)).toEqual(expected);
  });

  it('should continue from a cursor', async () => {
    const { body: { pagination } } = await viewer.get('/offerings', { limit: 2 });
    expect(await listTitles(viewer, { cursor: pagination.nextCursor })).toEqual(['Free clinic']);
  });

  it('should skip a full session when reporting the next start', async () => {
    const { instructor, offeringPath } = await createPaidLesson(api);
    await instructor.post(`${offeringPath}/sessions`, { startsAt: '2030-06-01T09:00', durationMin: 60, seats: 1 });
    const { body } = await instructor.get('/offerings/mine');
    expect(body.offerings[0].nextStartsAt).toBe('2030-06-01T09:00:00-07:00');
  });
});

describe.each([
  ['is inactive', ({ instructor, offeringPath }) => instructor.patch(offeringPath, { active: false })],
  ['has an unverified instructor', ({ instructor }) => setFlags(api.ctx, instructor.id, { isInstructor: false })],
  ['has an instructor who blocked the viewer', ({ instructor }, viewer) => api.block(instructor, viewer)],
  ['has an instructor whom the viewer blocked', ({ instructor }, viewer) => api.block(viewer, instructor)],
])('an offering that %s', (title, hideOffering) => {
  let lesson;
  let viewer;

  beforeAll(async () => {
    [lesson, viewer] = await Promise.all([createLesson(api, { title }), api.golfer()]);
    expect(await listTitles(viewer)).toContain(title);
    await hideOffering(lesson, viewer);
  });

  it('should be absent from the list', async () => {
    expect(await listTitles(viewer)).not.toContain(title);
  });

  it('should return 404 for its detail', async () => {
    expect((await viewer.get(lesson.offeringPath)).status).toBe(404);
  });

  it('should return 404 for a booking', async () => {
    expect((await requestBooking(viewer, lesson)).status).toBe(404);
  });
});

describe('editing an offering', () => {
  it('should keep the fields that are left out', async () => {
    const { instructor, offeringPath } = await createLesson(api);
    const { body } = await instructor.patch(offeringPath, { title: 'Bunker hour' });
    expect(body.offering).toMatchObject({ title: 'Bunker hour', description: 'Chipping and bunker play.', priceMinor: 9500 });
  });

  it('should keep the price of an existing booking', async () => {
    const lesson = await createPaidLesson(api);
    await lesson.instructor.patch(lesson.offeringPath, { priceMinor: 12000 }).expect(200);
    expect((await fetchBooking(lesson)).booking.cancelTerms.refundMinor).toBe(9500);
  });

  it('should refuse another time zone once there are sessions', async () => {
    const { instructor, offeringPath } = await createLesson(api);
    const response = await instructor.patch(offeringPath, { lat: 30.27, lng: -97.74 }).expect(400);
    expect(response.body.message).toMatch(/another time zone/);
  });

  it("should refuse every management route to another instructor's request", async () => {
    const { offeringPath, sessionPath } = await createLesson(api);
    const other = await createInstructor(api);
    const responses = await Promise.all([
      other.patch(offeringPath, { title: 'Mine now' }),
      other.post(`${offeringPath}/sessions`, { startsAt: '2030-06-01T09:00', durationMin: 60, seats: 1 }),
      other.patch(sessionPath, { seats: 2 }),
      other.post(`${sessionPath}/cancel`),
      other.get(`${sessionPath}/bookings`),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  });

  it("should not reach a session through another instructor's offering", async () => {
    const [{ session }, other] = await Promise.all([createLesson(api), createLesson(api)]);
    const response = await other.instructor.post(`${other.offeringPath}/sessions/${session.id}/cancel`);
    expect(response.status).toBe(404);
  });
});
