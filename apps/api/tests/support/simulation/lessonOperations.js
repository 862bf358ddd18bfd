import { randomUUID } from 'node:crypto';
import { after, DAY, HOUR } from '@teeward/rules/time';
import { buildOfferingInput } from '../academy.js';
import {
  closeRecord, expectRefund, listRecent, pickOtherGolfer, recordPayment,
} from './model.js';

const listLessons = (model) => listRecent(model.lessons, 2);

/** @type {Record<string, import('./model.js').Operation>} */
export default {
  createLesson: {
    weight: 2,
    listTargets: (model) => model.golfers,
    async run({ model, send, getNow }, instructor, chance) {
      const [offeringId, id] = [randomUUID(), randomUUID()];
      const offeringPath = `/offerings/${offeringId}`;
      await send(instructor, 'post', '/offerings', buildOfferingInput({ id: offeringId }));
      const { ok } = await send(instructor, 'post', `${offeringPath}/sessions`, {
        id,
        startsAt: after(getNow(), chance.pickone([20 * HOUR, 3 * DAY])),
        durationMin: 60,
        seats: chance.pickone([1, 2]),
      });
      if (!ok) return;
      model.lessons.push({
        id, instructor, offeringPath, path: `${offeringPath}/sessions/${id}`,
      });
    },
  },
  bookLesson: {
    weight: 7,
    listTargets: listLessons,
    async run({ model, send }, lesson, chance) {
      const golfer = pickOtherGolfer(model, lesson.instructor, chance);
      const { ok, body } = await send(golfer, 'post', '/bookings', { id: randomUUID(), sessionId: lesson.id });
      if (body.code === 'unavailable') closeRecord(lesson);
      if (!ok) return;
      const booking = { id: body.booking.id, lesson, golfer };
      model.bookings.push(booking);
      if (body.booking.paymentId) recordPayment(model, booking, body.booking.paymentId);
    },
  },
  cancelBooking: {
    weight: 2,
    listTargets: (model) => listRecent(model.bookings, 3),
    run: ({ send }, booking) => send(closeRecord(booking).golfer, 'post', `/bookings/${booking.id}/cancel`),
  },
  editLesson: {
    weight: 1,
    listTargets: listLessons,
    run: ({ send }, { instructor, path, offeringPath }, chance) => (chance.bool()
      ? send(instructor, 'patch', path, { seats: chance.pickone([1, 2, 3]) })
      : send(instructor, 'patch', offeringPath, { priceMinor: chance.pickone([0, 7000]) })),
  },
  cancelLesson: {
    weight: 1,
    listTargets: listLessons,
    async run({ model, send }, lesson) {
      const { ok } = await send(lesson.instructor, 'post', `${lesson.path}/cancel`);
      closeRecord(lesson);
      if (ok) model.bookings.filter((booking) => booking.lesson === lesson).forEach(expectRefund);
    },
  },
};
