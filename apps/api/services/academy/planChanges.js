import { REFUND_WINDOW_AFTER_CHANGE } from '@teeward/rules/money/limits';
import sql from 'sql-template-tag';
import { after, HOUR } from '@teeward/rules/time';
import notify from '../notifications/notify.js';
import { formatTimeAndVenue } from './sessions.js';

const REFUND_OFFER = `If that doesn't suit, cancel in the next ${REFUND_WINDOW_AFTER_CHANGE / HOUR} hours, before it starts, for a full refund.`;

/** Notifies the students of the updated, locked `session` and opens their full-refund window. */
export default async function announcePlanChange(tx, session, headline) {
  const bookings = await tx.db.rows(sql`
    UPDATE bookings SET free_cancel_until = ${after(tx.clock.now(), REFUND_WINDOW_AFTER_CHANGE)}
    WHERE session_id = ${session.id} AND stage = 'open'
    RETURNING id, user_id, payment_id`);
  const summary = `It's now ${formatTimeAndVenue(session)}.`;
  for (const booking of bookings) {
    await notify(tx, [booking.userId], {
      kind: 'plan',
      title: `${headline} for “${session.title}”`,
      body: booking.paymentId ? `${summary} ${REFUND_OFFER}` : summary,
      subject: { type: 'booking', id: booking.id },
    });
  }
}
