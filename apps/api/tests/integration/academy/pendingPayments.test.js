import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@teeward/rules/time';
import {
  createHeldLesson, fetchBooking, payBooking, startBooking,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const createPendingLesson = async () => {
  const lesson = await createHeldLesson(api);
  await api.gateway.behave({ confirm: 'pending' });
  await payBooking(lesson.student, lesson.booking).expect(202);
  return lesson;
};

const settlePayments = async () => {
  await api.gateway.behave({ confirm: 'succeed' });
  await api.advance();
};

describe('a payment that succeeds late', () => {
  it('should confirm the booking while the seat is still free', async () => {
    const lesson = await createPendingLesson();
    await api.advance(HOUR);
    await settlePayments();
    expect((await fetchBooking(lesson)).booking.state).toBe('confirmed');
  });

  it.each([
    ['another golfer holds the seat', async (lesson) => {
      api.clock.advance(10 * MINUTE);
      await startBooking(await api.golfer(), lesson);
    }],
    ['the session has started', () => api.clock.advance(3 * DAY)],
    ['the session was cancelled', ({ instructor, sessionPath }) => instructor.post(`${sessionPath}/cancel`)],
    ['the booking was cancelled', ({ student, booking }) => student.post(`/bookings/${booking.id}/cancel`)],
    ['the student was blocked', ({ instructor, student }) => api.block(instructor, student)],
  ])('should be refunded when %s', async (_name, changeState) => {
    const lesson = await createPendingLesson();
    await changeState(lesson);
    await settlePayments();
    expect(await fetchBooking(lesson)).toMatchObject({ booking: { state: 'refunded' }, payment: { status: 'refunded' } });
  });

  it('should be reused when the golfer cancels and books again', async () => {
    const lesson = await createPendingLesson();
    await lesson.student.post(`/bookings/${lesson.booking.id}/cancel`).expect(200);
    expect((await startBooking(lesson.student, lesson)).paymentId).toBe(lesson.booking.paymentId);
    await settlePayments();
    expect((await fetchBooking(lesson)).booking.state).toBe('confirmed');
  });
});
