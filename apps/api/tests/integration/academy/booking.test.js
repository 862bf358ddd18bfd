import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { after, HOUR, MINUTE } from '@teeward/rules/time';
import {
  createHeldLesson, createLesson, createPaidLesson, fetchBooking, fetchEarnings, fetchSession,
  payBooking, requestBooking, startBooking,
} from '../../support/academy.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const countCharges = async () => (
  (await api.gateway.intents()).filter(({ status }) => ['succeeded', 'refunded'].includes(status)).length
);

describe('booking a seat', () => {
  it.each(['lesson', 'clinic', 'coaching'])('should confirm one booking for a paid %s', async (kind) => {
    const { student } = await createPaidLesson(api, { kind });
    const { body } = await student.get('/bookings');
    expect(body.bookings).toMatchObject([{ state: 'confirmed', totalMinor: 9500, kind }]);
  });

  it("should hold the whole price as the instructor's earnings", async () => {
    const lesson = await createPaidLesson(api);
    expect(await fetchEarnings(api, lesson)).toEqual([{ status: 'held', feeMinor: 0, netMinor: 9500 }]);
  });

  it('should confirm a free booking without a payment', async () => {
    const lesson = await createLesson(api, { priceMinor: 0 });
    const { body } = await requestBooking(await api.golfer(), lesson);
    expect(body).toMatchObject({ booking: { state: 'confirmed', totalMinor: 0 }, payment: null });
  });

  it('should refuse a total that has changed', async () => {
    const lesson = await createLesson(api);
    const { body } = await requestBooking(await api.golfer(), lesson, { expectedTotalMinor: 9000 });
    expect(body).toMatchObject({ code: 'price_changed', totalMinor: 9500 });
  });

  it.each([0, 12000])('should close the earlier payment when rebooked at a price of %i', async (priceMinor) => {
    const lesson = await createHeldLesson(api, { seats: 2 });
    await lesson.instructor.patch(lesson.offeringPath, { priceMinor });
    expect((await startBooking(lesson.student, lesson)).totalMinor).toBe(priceMinor);
    expect((await payBooking(lesson.student, lesson.booking)).body.code).toBe('wrong_state');
  });

  it("should refuse the instructor's own lesson", async () => {
    const lesson = await createLesson(api);
    expect((await requestBooking(lesson.instructor, lesson)).status).toBe(403);
  });

  it.each([[HOUR - 1, 201], [HOUR, 409]])('should answer, %i ms into the last hour, with %i', async (elapsed, expected) => {
    const lesson = await createLesson(api, { startsIn: HOUR });
    api.clock.advance(elapsed);
    expect((await requestBooking(await api.golfer(), lesson)).status).toBe(expected);
  });

  it('should not rebook for a repeated client id after cancellation', async () => {
    const [lesson, student] = await Promise.all([createLesson(api), api.golfer()]);
    const id = randomUUID();
    await requestBooking(student, lesson, { id });
    await student.post(`/bookings/${id}/cancel`).expect(200);
    expect((await requestBooking(student, lesson, { id })).body.booking).toMatchObject({ id, state: 'cancelled' });
  });

  it("should return 404 for another golfer's booking", async () => {
    const [{ booking }, stranger] = await Promise.all([createPaidLesson(api), api.golfer()]);
    expect((await stranger.get(`/bookings/${booking.id}`)).status).toBe(404);
    expect((await stranger.post(`/bookings/${booking.id}/cancel`)).status).toBe(404);
  });
});

describe('the seat hold', () => {
  it.each([[10 * MINUTE - 1, 409], [10 * MINUTE, 201]])('should answer another golfer %i ms later with %i', async (elapsed, expected) => {
    const lesson = await createHeldLesson(api);
    api.clock.advance(elapsed);
    expect((await requestBooking(await api.golfer(), lesson)).status).toBe(expected);
  });

  it('should return the same booking, payment and expiry for a repeat', async () => {
    const lesson = await createHeldLesson(api);
    api.clock.advance(5 * MINUTE);
    expect(await startBooking(lesson.student, lesson)).toEqual(lesson.booking);
  });

  it('should not outlast the start', async () => {
    const { booking } = await createHeldLesson(api, { startsIn: 4 * MINUTE });
    expect(new Date(booking.holdExpiresAt)).toEqual(after(api.clock.now(), 4 * MINUTE));
  });

  it('should be released when the payment fails', async () => {
    const lesson = await createHeldLesson(api);
    await api.gateway.behave({ confirm: 'fail' });
    await payBooking(lesson.student, lesson.booking).expect(402);
    expect((await requestBooking(await api.golfer(), lesson)).status).toBe(201);
  });

  it('should be taken again by a retry after a failure', async () => {
    const lesson = await createHeldLesson(api);
    await api.gateway.behave({ confirm: 'fail' });
    await payBooking(lesson.student, lesson.booking).expect(402);
    await api.gateway.behave({ confirm: 'succeed' });
    await payBooking(lesson.student, lesson.booking).expect(200);
    expect(await fetchSession(lesson)).toMatchObject({ seatsTaken: 1, seatsLeft: 0 });
  });

  it('should refuse without a charge when it lapsed and the seat is gone', async () => {
    const lesson = await createHeldLesson(api);
    api.clock.advance(10 * MINUTE);
    await startBooking(await api.golfer(), lesson);
    const chargeCount = await countCharges();
    expect((await payBooking(lesson.student, lesson.booking)).body.code).toBe('full');
    expect(await countCharges()).toBe(chargeCount);
  });

  it.each([[30 * MINUTE - 1, 'pending_payment'], [30 * MINUTE, 'cancelled']])('should leave an unpaid booking, %i ms later, %s', async (elapsed, expected) => {
    const lesson = await createHeldLesson(api);
    await api.advance(elapsed);
    expect((await fetchBooking(lesson)).booking.state).toBe(expected);
  });
});

describe('racing for one seat', () => {
  const raceForSeat = async (lesson) => {
    const students = await api.golfers(20);
    return Promise.all(students.map(async (student) => {
      const { body } = await requestBooking(student, lesson);
      const result = body.payment ? (await payBooking(student, body.booking)).body : body;
      return result.code ?? 'booked';
    }));
  };

  it.each([[9500, 1], [0, 0]])('should confirm exactly one of 20 golfers at a price of %i', async (priceMinor, expectedCharges) => {
    const lesson = await createLesson(api, { priceMinor });
    const chargeCount = await countCharges();
    expect((await raceForSeat(lesson)).sort()).toEqual(['booked', ...Array(19).fill('full')]);
    expect((await lesson.instructor.get(`${lesson.sessionPath}/bookings`)).body.bookings).toHaveLength(1);
    expect(await countCharges()).toBe(chargeCount + expectedCharges);
  });

  it("should charge once for one golfer's concurrent requests", async () => {
    const [lesson, student] = await Promise.all([createLesson(api, { seats: 5 }), api.golfer()]);
    const chargeCount = await countCharges();
    await Promise.all(Array.from({ length: 5 }, async () => (
      payBooking(student, await startBooking(student, lesson)).expect(200)
    )));
    expect(await countCharges()).toBe(chargeCount + 1);
    expect((await fetchSession(lesson)).seatsTaken).toBe(1);
  });
});

describe('without a gateway', () => {
  const unpaidApi = useTestApi({ gateway: null });

  it.each([[0, 201], [9500, 503]])('should answer a price of %i with %i', async (priceMinor, expected) => {
    const lesson = await createLesson(unpaidApi, { priceMinor });
    expect((await requestBooking(await unpaidApi.golfer(), lesson)).status).toBe(expected);
  });
});
