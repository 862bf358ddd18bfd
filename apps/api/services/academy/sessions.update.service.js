import { hasRefundNotice, REFUND_NOTICE_TEXT } from '@teeward/rules/money/refunds';
import sql from 'sql-template-tag';
import { MINUTE } from '@teeward/rules/time';
import { assignments } from '../../lib/columns.js';
import { ConflictError, invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { heldCount } from '../holds/holds.js';
import { readVenueTime } from '../places/venueTime.js';
import { lockOwnOffering } from './offerings.js';
import announcePlanChange from './planChanges.js';
import { requireFreeSlot, toTimeColumns } from './schedule.js';
import getOwnSession from './sessions.get.service.js';
import { lockSession, toHoldSubject } from './sessions.js';

const toUpdatedColumns = (session, changes) => ({
  ...toTimeColumns(
    changes.startsAt ? readVenueTime(changes.startsAt, session.timeZone, 'startsAt') : session.startsAt,
    changes.durationMin ?? (session.endsAt - session.startsAt) / MINUTE,
  ),
  seats: changes.seats ?? session.seats,
});

const validateAgainstBookings = async (tx, current, updated) => {
  const now = tx.clock.now();
  const { holdCount } = await tx.db.row(sql`SELECT ${heldCount(toHoldSubject(current), now)} AS hold_count`);
  const occupiedCount = current.seatsTaken + holdCount;
  if (updated.seats < occupiedCount) {
    throw invalidField('seats', `${occupiedCount} seats are booked or being paid for.`);
  }
  // Cancelling closes at the start, so a move to short notice would take the refund away.
  const isEarlier = updated.startsAt < current.startsAt;
  if (occupiedCount > 0 && isEarlier && !hasRefundNotice(updated.startsAt, now)) {
    throw invalidField('startsAt', `A booked lesson can't be brought forward to within ${REFUND_NOTICE_TEXT}.`);
  }
};

export default async function updateSession(ctx, viewer, { offeringId, sessionId }, changes) {
  await inTransaction(ctx, async (tx) => {
    await lockOwnOffering(tx, viewer, offeringId);
    const current = await lockSession(tx, sessionId, offeringId);
    if (current.cancelledAt || tx.clock.now() >= current.startsAt) {
      throw new ConflictError('wrong_state', "A lesson that has started or been cancelled can't be changed.");
    }

    const columns = toUpdatedColumns(current, changes);
    const updated = { ...current, ...columns };
    await requireFreeSlot(tx, updated);
    await validateAgainstBookings(tx, current, updated);
    await tx.db.run(sql`UPDATE sessions SET ${assignments(columns)} WHERE id = ${sessionId}`);

    const isRescheduled = ['startsAt', 'endsAt'].some((key) => updated[key].getTime() !== current[key].getTime());
    if (isRescheduled) await announcePlanChange(tx, updated, 'New time');
  });
  return getOwnSession(ctx, viewer, sessionId);
}
