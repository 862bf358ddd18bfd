import { UNAVAILABLE_MESSAGE } from '@teeward/rules/academy/refusals';
import sql from 'sql-template-tag';
import { endBooking, findBookings } from './bookingTransitions.js';
import { lockBookedSessions } from './sessions.js';

const endUnpaidBookings = async (tx, { studentId, instructorId }) => {
  const isUnpaid = sql`b.user_id = ${studentId} AND b.state = 'pending_payment'`;
  const sessions = await lockBookedSessions(tx, sql`${isUnpaid} AND b.session_instructor_id = ${instructorId}`);
  for (const session of sessions) {
    for (const booking of await findBookings(tx, session, isUnpaid)) {
      await endBooking(tx, session, booking, { reason: UNAVAILABLE_MESSAGE });
    }
  }
};

/**
 * Ends unpaid bookings and holds between two golfers, in both directions. Confirmed bookings stand.
 * Call it in the blocking transaction, after `lockGolfersExclusively`.
 */
export default async function applyBlockToAcademy(tx, blockerId, blockedId) {
  await endUnpaidBookings(tx, { studentId: blockerId, instructorId: blockedId });
  await endUnpaidBookings(tx, { studentId: blockedId, instructorId: blockerId });
}
