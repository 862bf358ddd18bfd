import { randomUUID } from 'node:crypto';
import { after, DAY, HOUR } from '@teeward/rules/time';
import { SCOTTSDALE } from '../profiles.js';
import {
  closeRecord, expectRefund, listRecent, pickOtherGolfer, recordPayment,
} from './model.js';

const listEvents = (model) => listRecent(model.events, 2);
const listSeats = (model) => listRecent(model.seats.filter(({ event }) => !event.isClosed), 4);

const pickPlan = ({ getNow }, chance) => ({
  startsAt: after(getNow(), chance.pickone([20 * HOUR, 3 * DAY])),
  capacity: chance.pickone([2, 3, 4]),
  priceMinor: chance.pickone([0, 2500, 4000, 6050]),
});

/** @type {Record<string, import('./model.js').Operation>} */
export default {
  createEvent: {
    weight: 2,
    listTargets: (model) => model.golfers,
    async run(simulation, host, chance) {
      const input = { id: randomUUID(), ...pickPlan(simulation, chance) };
      const { ok } = await simulation.send(host, 'post', '/events', {
        title: 'Saturday round', venueName: 'Saguaro Links', ...SCOTTSDALE, ...input,
      });
      if (ok) simulation.model.events.push({ host, path: `/events/${input.id}` });
    },
  },
  joinEvent: {
    weight: 14,
    listTargets: listEvents,
    async run({ model, send }, event, chance) {
      const golfer = pickOtherGolfer(model, event.host, chance);
      const { ok, body } = await send(golfer, 'post', `${event.path}/join`);
      if (body.code === 'full') await send(golfer, 'post', `${event.path}/waitlist`);
      if (body.code === 'unavailable') closeRecord(event);
      if (!ok) return;
      const seat = { event, golfer };
      model.seats.push(seat);
      if (body.payment) recordPayment(model, seat, body.payment.id);
    },
  },
  leaveEvent: {
    weight: 5,
    listTargets: listSeats,
    run: ({ send }, seat) => send(closeRecord(seat).golfer, 'post', `${seat.event.path}/leave`),
  },
  removePlayer: {
    weight: 1,
    listTargets: listSeats,
    run: ({ send }, { event, golfer }) => send(event.host, 'post', `${event.path}/attendees/${golfer.id}/remove`),
  },
  editEvent: {
    weight: 3,
    listTargets: listEvents,
    async run(simulation, event, chance) {
      const [field, value] = chance.pickone(Object.entries(pickPlan(simulation, chance)));
      await simulation.send(event.host, 'patch', event.path, { [field]: value });
    },
  },
  cancelEvent: {
    weight: 1,
    listTargets: listEvents,
    async run({ model, send }, event) {
      const { ok } = await send(event.host, 'post', `${event.path}/cancel`);
      closeRecord(event);
      if (ok) model.seats.filter((seat) => seat.event === event).forEach(expectRefund);
    },
  },
};
