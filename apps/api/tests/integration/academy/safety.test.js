import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import applyBlockToAcademy from '../../../services/academy/academy.applyBlock.service.js';
import eraseGolferFromAcademy from '../../../services/academy/academy.eraseGolfer.service.js';
import withdrawGolferFromAcademy from '../../../services/academy/academy.withdrawGolfer.service.js';
import {
  createHeldLesson, createLesson, createPaidLesson, fetchBooking, fetchEarnings, fetchSession,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const applyBlock = async (blocker, blocked) => {
  await api.block(blocker, blocked);
  await inTransaction(api.ctx, (tx) => applyBlockToAcademy(tx, blocker.id, blocked.id));
};

const withdrawGolfer = ({ id }, status = 'deleted') => (
  inTransaction(api.ctx, (tx) => withdrawGolferFromAcademy(tx, id, status))
);

describe('a block', () => {
  it.each([['student', 'instructor'], ['instructor', 'student']])('should end the hold when the %s blocks the %s', async (blocker, blocked) => {
    const lesson = await createHeldLesson(api);
    await applyBlock(lesson[blocker], lesson[blocked]);
    expect((await fetchSession(lesson)).seatsLeft).toBe(1);
    expect((await fetchBooking(lesson)).payment.payable).toBe(false);
  });

  it('should keep a confirmed booking, without its chat', async () => {
    const lesson = await createPaidLesson(api);
    await applyBlock(lesson.instructor, lesson.student);
    expect((await fetchBooking(lesson)).booking).toMatchObject({ state: 'confirmed', actions: ['cancel'] });
    const { body } = await lesson.instructor.get(`${lesson.sessionPath}/bookings`);
    expect(body.bookings).toMatchObject([{ canMessage: false }]);
  });

  it('should hide both golfers once the session has ended', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await applyBlock(lesson.instructor, lesson.student);
    api.clock.advance(2 * HOUR);
    expect((await fetchBooking(lesson)).booking.instructor).toBeNull();
    expect((await lesson.instructor.get(`${lesson.sessionPath}/bookings`)).body.bookings).toEqual([]);
  });
});

describe('withdrawing a golfer', () => {
  it("should refund an instructor's future students", async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    await withdrawGolfer(lesson.instructor);
    await api.advance();
    expect((await fetchBooking(lesson)).payment.status).toBe('refunded');
  });

  it('should still pay an instructor for past sessions', async () => {
    const lesson = await createPaidLesson(api, { startsIn: HOUR });
    api.clock.advance(2 * HOUR);
    await withdrawGolfer(lesson.instructor);
    await api.advance(3 * DAY);
    expect(await fetchEarnings(api, lesson)).toMatchObject([{ status: 'available' }]);
  });

  it.each([
    ['deleted', DAY + 1, 'refunded'], ['deleted', DAY, 'cancelled'], ['suspended', DAY, 'refunded'],
  ])("should leave a %s student's booking %i ms ahead %s", async (status, startsIn, expected) => {
    const lesson = await createPaidLesson(api, { startsIn });
    await withdrawGolfer(lesson.student, status);
    expect((await fetchBooking(lesson)).booking.state).toBe(expected);
  });
});

describe('erasing a golfer', () => {
  it('should remove their applications and descriptions', async () => {
    const { instructor, offeringPath } = await createLesson(api);
    await instructor.post('/applications', { role: 'shop', shopName: 'Pin High', details: 'Trading since 2011.' }).expect(201);
    await eraseGolferFromAcademy(api.ctx, instructor.id);
    expect((await instructor.get('/applications')).body.applications).toEqual([]);
    expect((await instructor.get(offeringPath)).body.offering.description).toBeNull();
  });
});
