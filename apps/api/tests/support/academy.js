import sql from 'sql-template-tag';
import { after, DAY } from '@teeward/rules/time';
import { SCOTTSDALE } from './profiles.js';

export const buildOfferingInput = (overrides) => ({
  kind: 'lesson',
  title: 'Short game tune-up',
  description: 'Chipping and bunker play.',
  priceMinor: 9500,
  venueName: 'Saguaro Links',
  ...SCOTTSDALE,
  ...overrides,
});

export const createInstructor = (api, overrides) => (
  api.golfer({ isInstructor: true, payout: true, ...overrides })
);

export const createOffering = async (instructor, overrides) => (
  (await instructor.post('/offerings', buildOfferingInput(overrides)).expect(201)).body.offering
);

/** Creates an instructor, an offering and one 60-minute session `startsIn` ms from now. */
export const createLesson = async (api, { seats = 1, startsIn = 3 * DAY, ...overrides } = {}) => {
  const instructor = await createInstructor(api);
  const offering = await createOffering(instructor, overrides);
  const offeringPath = `/offerings/${offering.id}`;
  const { body: { session } } = await instructor.post(`${offeringPath}/sessions`, {
    startsAt: after(api.clock.now(), startsIn), durationMin: 60, seats,
  }).expect(201);
  return {
    instructor, offering, session, offeringPath, sessionPath: `${offeringPath}/sessions/${session.id}`,
  };
};

export const requestBooking = (student, lesson, input) => (
  student.post('/bookings', { sessionId: lesson.session.id, ...input })
);

export const startBooking = async (student, lesson) => (
  (await requestBooking(student, lesson).expect(201)).body.booking
);

export const payBooking = (student, booking) => student.post(`/payments/${booking.paymentId}/confirm`);

/** Creates a lesson and a student whose booking is unpaid. */
export const createHeldLesson = async (api, options) => {
  const [lesson, student] = await Promise.all([createLesson(api, options), api.golfer()]);
  return { ...lesson, student, booking: await startBooking(student, lesson) };
};

export const createPaidLesson = async (api, options) => {
  const lesson = await createHeldLesson(api, options);
  await payBooking(lesson.student, lesson.booking).expect(200);
  return lesson;
};

/** Returns the current `{ booking, payment }`. */
export const fetchBooking = async ({ student, booking }) => (
  (await student.get(`/bookings/${booking.id}`).expect(200)).body
);

export const fetchSession = async ({ instructor, offeringPath }) => (
  (await instructor.get(offeringPath).expect(200)).body.offering.sessions[0]
);

export const fetchEarnings = (api, { instructor }) => api.db.rows(sql`
  SELECT status, fee_minor, net_minor FROM earnings WHERE user_id = ${instructor.id}`);
