import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { after, DAY, HOUR } from '@teeward/rules/time';
import {
  createInstructor, createLesson, createOffering, createPaidLesson, fetchBooking, startBooking,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

/** Returns a function that posts a session to a new offering in New York's time zone. */
const createScheduler = async () => {
  const instructor = await createInstructor(api);
  const { id } = await createOffering(instructor, { lat: 35.23, lng: -80.84 });
  return (startsAt, input) => instructor.post(`/offerings/${id}/sessions`, {
    startsAt, durationMin: 60, seats: 2, ...input,
  });
};

describe('adding a session', () => {
  it.each(['2030-06-01T09:00', '2030-06-01T13:00:00Z'])('should return %s in venue time', async (startsAt) => {
    const addSession = await createScheduler();
    expect((await addSession(startsAt)).body.session).toMatchObject({
      startsAt: '2030-06-01T09:00:00-04:00', durationMin: 60, seats: 2, seatsTaken: 0,
    });
  });

  it('should refuse a local time that daylight saving skips', async () => {
    const addSession = await createScheduler();
    expect((await addSession('2031-03-09T02:30')).body.fields.startsAt).toMatch(/clocks go forward/);
  });

  it('should refuse a start that is not in the future', async () => {
    const addSession = await createScheduler();
    expect((await addSession(api.clock.now())).body.fields.startsAt).toMatch(/hasn't passed/);
  });

  it.each([['2030-06-01T09:59', 400], ['2030-06-01T10:00', 201]])('should answer %s after a 09:00 hour with %i', async (startsAt, expected) => {
    const addSession = await createScheduler();
    await addSession('2030-06-01T09:00').expect(201);
    expect((await addSession(startsAt)).status).toBe(expected);
  });

  it('should return the first session for a repeated client id', async () => {
    const addSession = await createScheduler();
    const id = randomUUID();
    await addSession('2030-06-01T09:00', { id });
    expect((await addSession('2030-06-01T09:00', { id })).body.session.id).toBe(id);
  });

  it('should refuse the 101st upcoming session', async () => {
    const addSession = await createScheduler();
    for (let day = 1; day <= 100; day += 1) {
      await addSession(after(api.clock.now(), day * DAY)).expect(201);
    }
    expect((await addSession('2031-06-01T09:00')).body.message).toMatch(/100 upcoming times/);
  });
});

describe('editing a session', () => {
  it.each([[1, 400], [2, 200]])('should answer %i seats with %i when one is booked and one held', async (seats, expected) => {
    const lesson = await createPaidLesson(api, { seats: 4 });
    await startBooking(await api.golfer(), lesson);
    expect((await lesson.instructor.patch(lesson.sessionPath, { seats })).status).toBe(expected);
  });

  it.each([[DAY, 400], [DAY + 1, 200]])('should answer moving a booked session to %i ms away with %i', async (startsIn, expected) => {
    const { instructor, sessionPath } = await createPaidLesson(api);
    const startsAt = after(api.clock.now(), startsIn);
    expect((await instructor.patch(sessionPath, { startsAt })).status).toBe(expected);
  });

  it('should mail the new time to its students', async () => {
    const { instructor, sessionPath, student } = await createPaidLesson(api);
    await instructor.patch(sessionPath, { startsAt: '2030-08-03T07:30' }).expect(200);
    const mails = await api.mailsTo(student.email);
    expect(mails.find(({ subject }) => subject.startsWith('New time')).text).toContain('Sat, Aug 3, 7:30 AM MST');
  });

  it('should refuse changes from the start', async () => {
    const { instructor, sessionPath } = await createLesson(api, { startsIn: HOUR });
    api.clock.advance(HOUR);
    expect((await instructor.patch(sessionPath, { seats: 2 })).body.code).toBe('wrong_state');
  });
});

describe.each([
  ['length', (lesson) => lesson.instructor.patch(lesson.sessionPath, { durationMin: 30 })],
  ['venue', (lesson) => lesson.instructor.patch(lesson.offeringPath, { venueName: 'Mesa Verde' })],
])('a new %s', (_name, changePlan) => {
  it.each([[DAY - 1, 9500], [DAY, 0]])('should offer, %i ms later, a refund of %i', async (elapsed, expected) => {
    const lesson = await createPaidLesson(api, { startsIn: 30 * HOUR });
    await changePlan(lesson).expect(200);
    api.clock.advance(elapsed);
    expect((await fetchBooking(lesson)).booking.cancelTerms.refundMinor).toBe(expected);
  });

  it('should state the full refund in place of the 24-hour rule', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await changePlan(lesson).expect(200);
    expect((await fetchBooking(lesson)).booking.refundTerms).toMatch(/refunds you in full/);
  });
});

describe("a session's bookings", () => {
  it('should list confirmed students only', async () => {
    const lesson = await createPaidLesson(api, { seats: 2 });
    await startBooking(await api.golfer(), lesson);
    const { body } = await lesson.instructor.get(`${lesson.sessionPath}/bookings`);
    expect(body.bookings).toMatchObject([{ user: { id: lesson.student.id }, totalMinor: 9500 }]);
  });

  it("should omit a student's private fields", async () => {
    const { instructor, sessionPath } = await createPaidLesson(api);
    const response = await instructor.get(`${sessionPath}/bookings`).expect(200);
    expect(response.text).not.toMatch(/email|home|birth|payout/i);
  });

  it.each([['student', 'instructor'], ['instructor', 'student']])('should let the %s open a chat with the %s', async (from, to) => {
    const lesson = await createPaidLesson(api);
    expect((await lesson[from].post('/conversations', { userId: lesson[to].id })).status).toBe(200);
  });

  it('should not open a chat without a booking', async () => {
    const [{ instructor }, golfer] = await Promise.all([createLesson(api), api.golfer()]);
    expect((await instructor.post('/conversations', { userId: golfer.id })).status).toBe(403);
  });
});
