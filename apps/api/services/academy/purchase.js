import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';
import { releaseHolds } from '../holds/holds.js';
import { confirmBooking, endBooking, findBookings } from './bookingTransitions.js';
import { checkSeat, holdSeat } from './seats.js';
import { lockSession, toHoldSubject } from './sessions.js';

const findRefusal = async (tx, payment, { session, booking }) => {
  const { refusal } = await checkSeat(tx, session, booking.userId);
  if (refusal || !payment.closedAt) return refusal;
  return new ConflictError('wrong_state', booking.cancelReason ?? 'This checkout has ended. Please book again.');
};

/** @type {import('../checkout/purchases.js').Purchase} */
export default {
  async lock(tx, payment) {
    const { sessionId } = await tx.db.row(sql`SELECT session_id FROM bookings WHERE id = ${payment.subjectId}`);
    const session = await lockSession(tx, sessionId);
    const [booking] = await findBookings(tx, session, sql`b.id = ${payment.subjectId}`);
    return { session, booking };
  },

  async hold(tx, payment, { session, booking }) {
    const refusal = await findRefusal(tx, payment, { session, booking });
    if (refusal) throw refusal;
    await holdSeat(tx, session, booking);
  },

  async fulfil(tx, payment, { session, booking }) {
    const refusal = await findRefusal(tx, payment, { session, booking });
    if (!refusal) {
      await confirmBooking(tx, session, booking, payment.id);
      return null;
    }
    // Checkout records the refund for a returned refusal, so only the state is set here.
    await endBooking(tx, session, booking, { reason: refusal.message });
    await tx.db.run(sql`UPDATE bookings SET state = 'refunded' WHERE id = ${booking.id}`);
    return refusal;
  },

  async fail(tx, _payment, { session, booking }) {
    await releaseHolds(tx, toHoldSubject(session), booking.userId);
  },
};
