import sql, { raw } from 'sql-template-tag';

/** SQL condition: payment `p` was charged, and no refund is owed or made. */
export const IS_RETAINED = raw("(p.status = 'succeeded' AND p.refund_owed_at IS NULL)");

const IS_PAID_ORDER = raw("o.status IN ('paid', 'shipped', 'disputed', 'delivered')");

/** @type {import('./audit.run.service.js').Check[]} */
export default [
  {
    name: 'payment_without_purchase',
    description: 'successful payments with no seat, booking or order, and no refund made or owed',
    // A golfer who leaves or cancels too late has forfeited the payment, unless the host cancels.
    selectViolations: () => sql`
      SELECT p.id FROM payments p WHERE ${IS_RETAINED}
      EXCEPT SELECT a.payment_id FROM event_attendees a JOIN events e ON e.id = a.event_id
        WHERE a.state = 'going' AND e.cancelled_at IS NULL
      EXCEPT SELECT l.payment_id FROM event_late_leaves l JOIN events e ON e.id = l.event_id
        WHERE e.cancelled_at IS NULL
      EXCEPT SELECT b.payment_id FROM bookings b JOIN sessions s ON s.id = b.session_id
        WHERE b.confirmed_at IS NOT NULL AND b.state IN ('confirmed', 'cancelled') AND s.cancelled_at IS NULL
      EXCEPT SELECT o.payment_id FROM orders o WHERE ${IS_PAID_ORDER}`,
  },
  {
    name: 'seat_without_payment',
    description: 'events with a player who has not paid the price that applied when they joined',
    selectViolations: () => sql`
      SELECT DISTINCT e.id FROM events e
      JOIN event_attendees a ON a.event_id = e.id AND a.state = 'going' AND a.user_id <> e.host_id
      LEFT JOIN payments p ON p.id = a.payment_id
      WHERE e.cancelled_at IS NULL AND CASE
        WHEN p.id IS NULL THEN e.price_minor > 0 AND a.joined_at > coalesce(e.price_changed_at, '-infinity')
        ELSE NOT ${IS_RETAINED}
          OR (p.subject_id, p.payer_id, p.amount_minor) <> (e.id, a.user_id, e.price_minor) END`,
  },
  {
    name: 'booking_without_payment',
    description: 'confirmed bookings whose payment did not succeed or was refunded',
    selectViolations: () => sql`
      SELECT b.id FROM bookings b JOIN payments p ON p.id = b.payment_id
      WHERE b.state = 'confirmed' AND (NOT ${IS_RETAINED} OR p.subject_id <> b.id)`,
  },
  {
    name: 'order_without_payment',
    description: 'paid orders whose payment did not succeed, was refunded or has other amounts',
    selectViolations: () => sql`
      SELECT o.id FROM orders o JOIN payments p ON p.id = o.payment_id
      WHERE ${IS_PAID_ORDER} AND (NOT ${IS_RETAINED}
        OR (p.subject_id, p.amount_minor, p.fee_minor) <> (o.id, o.total_minor, o.fee_minor))`,
  },
  {
    name: 'earnings_mismatch',
    description: "payments whose payee's earnings plus the fee differ from what was paid and not refunded",
    selectViolations: () => sql`
      SELECT p.id FROM payments p LEFT JOIN earnings e ON e.payment_id = p.id AND e.status <> 'void'
      WHERE CASE WHEN ${IS_RETAINED}
        THEN (e.user_id, e.net_minor + p.fee_minor, e.currency) IS DISTINCT FROM (p.payee_id, p.amount_minor, p.currency)
        ELSE e.id IS NOT NULL END`,
  },
  {
    name: 'payout_mismatch',
    description: 'payout batches whose transfers differ from the earnings in them',
    selectViolations: () => sql`
      SELECT DISTINCT batch_id AS id FROM payout_lines line FULL JOIN (
        SELECT payout_batch_id AS batch_id, user_id, currency, sum(net_minor) AS net_minor FROM earnings
        WHERE payout_batch_id IS NOT NULL AND status IN ('available', 'paid_out')
        GROUP BY payout_batch_id, user_id, currency
      ) earned USING (batch_id, user_id, currency)
      WHERE line.net_minor IS DISTINCT FROM earned.net_minor`,
  },
];
