import { describe, expect, it } from 'vitest';
import { after, DAY, HOUR } from '@teeward/rules/time';
import { createLesson, createPaidLesson, startBooking } from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const listUpcomingIds = async (student) => {
  const { bookings } = (await student.get('/bookings', { period: 'upcoming' }).expect(200)).body;
  return bookings.map(({ id }) => id);
};

describe('upcoming bookings', () => {
  it('should sort a rescheduled lesson by its new start', async () => {
    const lesson = await createPaidLesson(api, { startsIn: 2 * DAY });
    const otherLesson = await createLesson(api, { startsIn: 3 * DAY });
    const otherBooking = await startBooking(lesson.student, otherLesson);

    const startsAt = after(api.clock.now(), 4 * DAY);
    await lesson.instructor.patch(lesson.sessionPath, { startsAt }).expect(200);

    expect(await listUpcomingIds(lesson.student)).toEqual([otherBooking.id, lesson.booking.id]);
  });

  it('should keep a lesson of the longest duration until it ends', async () => {
    const lesson = await createPaidLesson(api, { startsIn: 2 * DAY });
    await lesson.instructor.patch(lesson.sessionPath, { durationMin: 720 }).expect(200);

    api.clock.advance(2 * DAY + 12 * HOUR - 1);

    expect(await listUpcomingIds(lesson.student)).toEqual([lesson.booking.id]);
  });
});
