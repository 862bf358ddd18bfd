import sql from 'sql-template-tag';
import { formatRefundTerms, getCancelTerms } from '@teeward/rules/academy/refunds';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { toSessionTimes } from './offeringResponse.js';

/** Selects the viewer's bookings `b` with sessions `s`. Callers append `AND` conditions. */
export const selectOwnBookings = (viewerId, now, source = sql`bookings`) => sql`
  SELECT b.*, s.offering_id, s.starts_at, s.ends_at, o.kind, o.title, o.currency, o.venue_name,
    o.venue_address, o.city_label, o.time_zone,
    ${publicGolfer('u')} AS instructor, ${visibleTo(viewerId, 'u')} AS is_instructor_visible,
    coalesce(p.amount_minor, 0) AS total_minor, p.pending_since IS NOT NULL AS payment_pending,
    p.succeeded_at IS NOT NULL AS charged,
    p.refund_owed_at IS NOT NULL AND p.refunded_at IS NULL AS refund_owed, h.expires_at AS hold_expires_at
  FROM ${source} b
  JOIN sessions s ON s.id = b.session_id
  JOIN offerings o ON o.id = s.offering_id
  JOIN users u ON u.id = o.instructor_id
  LEFT JOIN payments p ON p.id = b.payment_id
  LEFT JOIN holds h ON h.subject_id = s.id AND h.subject_type = 'session' AND h.user_id = b.user_id
    AND h.expires_at > ${now} AND b.state = 'pending_payment'
  WHERE b.user_id = ${viewerId}`;

export const toBookingResponse = (row, now) => {
  const cancelTerms = getCancelTerms(row, now);
  // A booking that is still to be attended survives a block, so it keeps its instructor.
  const isOpen = row.state === 'confirmed' && now < row.endsAt;
  return {
    id: row.id,
    sessionId: row.sessionId,
    userId: row.userId,
    state: row.state,
    paymentId: row.paymentId,
    totalMinor: row.totalMinor,
    currency: row.currency,
    paymentPending: row.paymentPending,
    charged: row.charged,
    refundOwed: row.refundOwed,
    holdExpiresAt: row.holdExpiresAt,
    offeringId: row.offeringId,
    kind: row.kind,
    title: row.title,
    venueName: row.venueName,
    venueAddress: row.venueAddress,
    cityLabel: row.cityLabel,
    timeZone: row.timeZone,
    ...toSessionTimes(row, row.timeZone),
    instructor: row.isInstructorVisible || isOpen ? row.instructor : null,
    refundTerms: cancelTerms && formatRefundTerms({ ...row, priceMinor: row.totalMinor }, now),
    cancelTerms,
    cancelReason: row.cancelReason,
    actions: [
      row.state === 'pending_payment' && now < row.startsAt && 'pay',
      cancelTerms && 'cancel',
      row.isInstructorVisible && 'message',
    ].filter(Boolean),
  };
};
