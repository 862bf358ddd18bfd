import { describe, expect, it } from 'vitest';
import { after, DAY, HOUR } from '@teeward/rules/time';
import { createLesson, createPaidLesson, startBooking } from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const listBookingIds = async (student, period) => {
  const { bookings } = (await student.get('/bookings', { period }).expect(200)).body;
  return bookings.map(({ id }) => id);
};

describe('upcoming bookings', () => {
  it('should sort a rescheduled lesson by its new start', async () => {
    const lesson = await createPaidLesson(api, { startsIn: 2 * DAY });
    const otherLesson = await createLesson(api, { startsIn: 3 * DAY });
    const otherBooking = await startBooking(lesson.student, otherLesson);

    const startsAt = after(api.clock.now(), 4 * DAY);
    await lesson.instructor.patch(lesson.sessionPath, { startsAt }).expect(200);

    expect(await listBookingIds(lesson.student, 'upcoming')).toEqual([otherBooking.id, lesson.booking.id]);
  });

  it('should keep a lesson of the longest duration until it ends', async () => {
    const lesson = await createPaidLesson(api, { startsIn: 2 * DAY });
    await lesson.instructor.patch(lesson.sessionPath, { durationMin: 720 }).expect(200);

    api.clock.advance(2 * DAY + 12 * HOUR - 1);

    expect(await listBookingIds(lesson.student, 'upcoming')).toEqual([lesson.booking.id]);
  });
});

describe('a student with every kind of booking', () => {
  const createBookingIds = async () => {
    const { student, booking: ended } = await createPaidLesson(api, { startsIn: 2 * DAY });
    const bookLesson = async (days, priceMinor) => (
      startBooking(student, await createLesson(api, { startsIn: days * DAY, priceMinor }))
    );
    const upcoming = await bookLesson(4, 0);
    const cancelled = await bookLesson(5, 0);
    const abandoned = await bookLesson(6, 5000);
    await student.post(`/bookings/${cancelled.id}/cancel`).expect(200);
    await api.advance(3 * DAY);
    const ids = {
      ended: ended.id, upcoming: upcoming.id, cancelled: cancelled.id, abandoned: abandoned.id,
    };
    return { student, ids };
  };

  it.each([
    ['upcoming', ['upcoming']],
    ['past', ['cancelled', 'ended']],
    [undefined, ['abandoned', 'cancelled', 'upcoming', 'ended']],
  ])('should get, for period %s, %j', async (period, expectedKinds) => {
    const { student, ids } = await createBookingIds();

    expect(await listBookingIds(student, period)).toEqual(expectedKinds.map((kind) => ids[kind]));
  });
});
