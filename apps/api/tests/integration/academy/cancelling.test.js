import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import cancelSessionAsAdmin from '../../../services/academy/sessions.cancelAsAdmin.service.js';
import {
  createHeldLesson, createLesson, createPaidLesson, fetchBooking, fetchEarnings, fetchSession,
  payBooking, requestBooking, startBooking,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const REFUNDED = { booking: { state: 'refunded', refundOwed: false }, payment: { status: 'refunded' } };

const cancelBooking = ({ student, booking }, input) => student.post(`/bookings/${booking.id}/cancel`, input);
const cancelSession = ({ instructor, sessionPath }) => instructor.post(`${sessionPath}/cancel`);

describe("a student's cancellation", () => {
  it('should refund in full one millisecond more than 24 hours ahead', async () => {
    const lesson = await createPaidLesson(api, { startsIn: DAY + 1 });
    await cancelBooking(lesson).expect(200);
    await api.advance();
    expect(await fetchBooking(lesson)).toMatchObject(REFUNDED);
  });

  it('should not refund exactly 24 hours ahead', async () => {
    const lesson = await createPaidLesson(api, { startsIn: DAY });
    await cancelBooking(lesson).expect(200);
    await api.advance();
    expect(await fetchBooking(lesson)).toMatchObject({ booking: { state: 'cancelled' }, payment: { status: 'succeeded' } });
  });

  it.each([
    [DAY + 1, "You'll get $95.00 back."],
    [DAY, "The start is within 24 hours, so you won't get your $95.00 back."],
  ])('should state its result %i ms ahead', async (startsIn, expected) => {
    const lesson = await createPaidLesson(api, { startsIn });
    expect((await fetchBooking(lesson)).booking.cancelTerms.message).toBe(expected);
  });

  it('should be refused when the stated refund has lapsed', async () => {
    const lesson = await createPaidLesson(api, { startsIn: DAY });
    const { body } = await cancelBooking(lesson, { expectedRefundMinor: 9500 });
    expect(body).toMatchObject({ code: 'price_changed', refundMinor: 0 });
  });

  it('should free one seat however often it is sent', async () => {
    const lesson = await createHeldLesson(api, { priceMinor: 0, seats: 2 });
    await startBooking(await api.golfer(), lesson);
    await Promise.all([cancelBooking(lesson).expect(200), cancelBooking(lesson).expect(200)]);
    expect((await fetchSession(lesson)).seatsLeft).toBe(1);
  });

  it('should allow booking the session again', async () => {
    const lesson = await createPaidLesson(api);
    await cancelBooking(lesson).expect(200);
    const booking = await startBooking(lesson.student, lesson);
    expect((await payBooking(lesson.student, booking)).status).toBe(200);
  });

  it.each([[HOUR - 1, 200], [HOUR, 409]])('should answer, %i ms into the last hour, with %i', async (elapsed, expected) => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    api.clock.advance(elapsed);
    expect((await cancelBooking(lesson)).status).toBe(expected);
  });

  it('should keep the refund owed until the gateway accepts it', async () => {
    const lesson = await createPaidLesson(api);
    await api.gateway.behave({ refund: 'fail' });
    await cancelBooking(lesson).expect(200);
    await api.advance();
    expect((await fetchBooking(lesson)).booking.refundOwed).toBe(true);
    await api.gateway.behave({ refund: 'succeed' });
    await api.advance();
    expect(await fetchBooking(lesson)).toMatchObject(REFUNDED);
  });

  it.each([['upcoming', 0], ['past', 1]])('should leave the %s list with %i bookings', async (period, expected) => {
    const lesson = await createPaidLesson(api);
    await cancelBooking(lesson).expect(200);
    expect((await lesson.student.get('/bookings', { period })).body.bookings).toHaveLength(expected);
  });
});

describe("an instructor's cancellation", () => {
  it('should refund until the last millisecond of the session', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    api.clock.advance(2 * HOUR - 1);
    await cancelSession(lesson).expect(200);
    await api.advance();
    expect(await fetchBooking(lesson)).toMatchObject(REFUNDED);
    expect(await fetchEarnings(api, lesson)).toMatchObject([{ status: 'void' }]);
  });

  it('should be refused from the end of the session', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    api.clock.advance(2 * HOUR);
    expect((await cancelSession(lesson)).body.code).toBe('wrong_state');
  });

  it('should also refund a student who had cancelled late', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await cancelBooking(lesson).expect(200);
    await cancelSession(lesson).expect(200);
    await api.advance();
    expect(await fetchBooking(lesson)).toMatchObject(REFUNDED);
  });

  it('should mail each student once', async () => {
    const lesson = await createPaidLesson(api);
    await Promise.all([cancelSession(lesson).expect(200), cancelSession(lesson).expect(200)]);
    const mails = (await api.mailsTo(lesson.student.email)).filter(({ subject }) => subject === 'Lesson cancelled');
    expect(mails).toMatchObject([{ text: expect.stringContaining("You'll get $95.00 back.") }]);
  });

  it('should stop new bookings', async () => {
    const lesson = await createLesson(api);
    await cancelSession(lesson).expect(200);
    expect((await requestBooking(await api.golfer(), lesson)).body.code).toBe('unavailable');
  });
});

describe('the three held days', () => {
  const HELD_PERIOD_END = 2 * HOUR + 3 * DAY;

  it.each([[HELD_PERIOD_END - 1, 'held'], [HELD_PERIOD_END, 'available']])('should leave earnings, %i ms later, %s', async (elapsed, status) => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await api.advance(elapsed);
    expect(await fetchEarnings(api, lesson)).toMatchObject([{ status }]);
  });

  it('should pay the instructor for a late cancellation', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await cancelBooking(lesson).expect(200);
    await api.advance(HELD_PERIOD_END);
    expect(await fetchEarnings(api, lesson)).toMatchObject([{ status: 'available' }]);
  });

  it('should let the admin refund until their last millisecond', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await api.advance(HELD_PERIOD_END - 1);
    await cancelSessionAsAdmin(api.ctx, lesson.session.id);
    await api.advance(DAY);
    expect(await fetchBooking(lesson)).toMatchObject(REFUNDED);
    expect(await fetchEarnings(api, lesson)).toMatchObject([{ status: 'void' }]);
  });

  it('should refuse the admin once they are over', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    api.clock.advance(HELD_PERIOD_END);
    await expect(cancelSessionAsAdmin(api.ctx, lesson.session.id)).rejects.toMatchObject({ code: 'wrong_state' });
  });
});
