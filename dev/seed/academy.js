import { applicationSchema, offeringSchema, sessionSchema } from '@teeward/rules/academy/schemas';
import { DAY, MINUTE } from '@teeward/rules/time';
import { parse } from '../../apps/api/lib/parse.js';
import createApplication from '../../apps/api/services/academy/applications.create.service.js';
import createBooking from '../../apps/api/services/academy/bookings.create.service.js';
import createOffering from '../../apps/api/services/academy/offerings.create.service.js';
import cancelSession from '../../apps/api/services/academy/sessions.cancel.service.js';
import createSession from '../../apps/api/services/academy/sessions.create.service.js';
import { APPLICATIONS, OFFERINGS } from './academyData.js';

const PUBLISHED_AGO = 14 * DAY;

const seedBookings = async (world, ctx, sessionId, studentKeys = []) => {
  for (const student of studentKeys.map((key) => world.golfers[key])) {
    const { payment } = await createBooking(ctx, student, { sessionId });
    if (payment) await world.pay(student, payment, ctx);
  }
};

const seedOffering = async (world, ctx, {
  instructorKey, sessions, durationMin, seats, ...fields
}) => {
  const instructor = world.golfers[instructorKey];
  const { id: offeringId } = await createOffering(ctx, instructor, parse(offeringSchema, fields));
  for (const session of sessions) {
    const startsAt = world.localTime(instructor.city, session.day, session.time);
    const input = parse(sessionSchema, { startsAt, durationMin, seats });
    const { id: sessionId } = await createSession(ctx, instructor, offeringId, input);
    await seedBookings(world, ctx, sessionId, session.students);
    if (session.isCancelled) await cancelSession(ctx, instructor, { offeringId, sessionId });
  }
};

/** @param {import('./world.js').World} world */
export default async function seedAcademy(world) {
  for (const [index, offering] of OFFERINGS.entries()) {
    await seedOffering(world, world.ago(PUBLISHED_AGO + index * MINUTE), offering);
  }
  for (const { applicantKey, ...fields } of APPLICATIONS) {
    const applicant = world.golfers[applicantKey];
    await createApplication(world.ago(DAY), applicant, parse(applicationSchema, fields));
  }
}
