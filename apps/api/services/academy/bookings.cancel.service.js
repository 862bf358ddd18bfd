import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import getBooking from './bookings.get.service.js';
import { findBookings } from './bookingTransitions.js';
import { cancelAsStudent } from './cancellations.js';
import { lockSession } from './sessions.js';

/** Idempotent: a booking that has already ended is returned unchanged. */
export default async function cancelBooking(ctx, viewer, bookingId, { expectedRefundMinor } = {}) {
  await inTransaction(ctx, async (tx) => {
    const owned = await tx.db.row(sql`
      SELECT session_id FROM bookings WHERE id = ${bookingId} AND user_id = ${viewer.id}`);
    if (!owned) throw new NotFoundError('booking');
    const session = await lockSession(tx, owned.sessionId);
    const [booking] = await findBookings(tx, session, sql`
      b.id = ${bookingId} AND b.stage = 'open'`);
    if (booking) await cancelAsStudent(tx, session, booking, expectedRefundMinor);
  });
  return getBooking(ctx, viewer, bookingId);
}
