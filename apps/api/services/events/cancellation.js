import sql from 'sql-template-tag';
import { releaseHolds } from '../holds/holds.js';
import { closePayments } from '../payments/payments.js';
import { toEventSubject } from './eventSql.js';
import { formatTimeAndVenue } from './eventText.js';
import { notifyOfPlanChange } from './recipients.js';
import { publishSeats } from './seats.js';
import { refundAllTickets } from './tickets.js';

/** Cancels the locked event, records every refund as owed and notifies everyone but the host. */
export default async function applyCancellation(tx, eventId, reason = null) {
  await tx.db.run(sql`
    UPDATE events SET cancelled_at = ${tx.clock.now()}, cancel_reason = ${reason},
      remind_at = NULL, earnings_due_at = NULL
    WHERE id = ${eventId}`);
  const event = await publishSeats(tx, eventId);
  await notifyOfPlanChange(tx, event, {
    title: `${event.title} is cancelled`,
    body: `It was planned for ${formatTimeAndVenue(event)}.${reason ? ` Reason: “${reason}”` : ''}`,
    playerNote: event.priceMinor > 0 && 'Everyone who paid gets a full refund.',
  });
  // After the notifications, whose recipients include the golfers with holds.
  await releaseHolds(tx, toEventSubject(event));
  await closePayments(tx, { purpose: 'event', subjectId: eventId });
  await refundAllTickets(tx, eventId, 'The event was cancelled.');
}
