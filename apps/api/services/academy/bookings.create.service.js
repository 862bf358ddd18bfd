import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { requireExpectedTotal } from '../payments/expectedAmounts.js';
import { closePayments, openPayment } from '../payments/payments.js';
import { lockGolfer } from '../people/golferLocks.js';
import getBooking from './bookings.get.service.js';
import { confirmBooking, findBookings } from './bookingTransitions.js';
import { checkSeat, holdSeat } from './seats.js';
import { lockSession } from './sessions.js';

// A cancelled booking whose payment is pending is reused, because a second could also be charged.
const findReusableBooking = async (tx, session, userId) => {
  const [booking] = await findBookings(tx, session, sql`
    b.user_id = ${userId} AND (b.stage = 'open' OR p.pending_since IS NOT NULL)`);
  return booking;
};

const insertBooking = (tx, session, userId, id = randomUUID()) => tx.db.row(sql`
  INSERT INTO bookings (id, session_id, user_id, created_at)
  VALUES (${id}, ${session.id}, ${userId}, ${tx.clock.now()}) RETURNING *`);

const startCheckout = async (tx, session, booking) => {
  await holdSeat(tx, session, booking);
  const payment = await openPayment(tx, {
    purpose: 'booking',
    subjectId: booking.id,
    payerId: booking.userId,
    payeeId: session.instructorId,
    description: session.title,
    amountMinor: session.priceMinor,
    currency: session.currency,
  });
  await tx.db.run(sql`
    UPDATE bookings SET state = 'pending_payment', cancel_reason = NULL, payment_id = ${payment.id}
    WHERE id = ${booking.id}`);
};

/** Returns the id of the viewer's booking, new or existing. */
const reserveSeat = async (tx, viewer, { id, sessionId, expectedTotalMinor }) => {
  lockGolfer(tx, viewer.id);
  const session = await lockSession(tx, sessionId);
  if (session.instructorId === viewer.id) throw new ForbiddenError("You can't book your own lesson.");
  const existing = await findReusableBooking(tx, session, viewer.id);
  const isAwaitingGateway = existing?.state === 'pending_payment' && existing.paymentPending;
  if (existing?.state === 'confirmed' || isAwaitingGateway) return existing.id;

  const { isOffered, refusal } = await checkSeat(tx, session, viewer.id);
  if (!isOffered) throw new NotFoundError('lesson');
  if (refusal) throw refusal;
  requireExpectedTotal(expectedTotalMinor, session.priceMinor, session.currency);

  const booking = existing ?? await insertBooking(tx, session, viewer.id, id);
  if (session.priceMinor > 0 || booking.paymentPending) {
    await startCheckout(tx, session, booking);
  } else {
    if (booking.paymentId) await closePayments(tx, { purpose: 'booking', subjectId: booking.id });
    await confirmBooking(tx, session, booking);
  }
  return booking.id;
};

export default async function createBooking(ctx, viewer, input) {
  const bookingId = await inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'bookings', ownerColumn: 'user_id', id: input.id, ownerId: viewer.id,
    });
    return isRepeat ? input.id : reserveSeat(tx, viewer, input);
  });
  return getBooking(ctx, viewer, bookingId);
}
