import sql, { raw } from 'sql-template-tag';
import { countHeldSeats, GOING_COUNT } from '../events/eventSql.js';
import { heldCount } from '../holds/holds.js';

/** @type {import('./audit.run.service.js').Check[]} */
export default [
  {
    name: 'event_oversold',
    description: 'events whose players and holds exceed the capacity, or whose player count is wrong',
    selectViolations: (now) => sql`
      SELECT e.id FROM events e
      WHERE e.going_count <> ${GOING_COUNT} OR e.going_count + ${countHeldSeats(now)} > e.capacity`,
  },
  {
    name: 'lesson_oversold',
    description: 'lesson sessions whose bookings and holds exceed the seats, or whose seat count is wrong',
    selectViolations: (now) => sql`
      SELECT s.id FROM sessions s
      WHERE s.seats_taken <> (SELECT count(*) FROM bookings WHERE session_id = s.id AND state = 'confirmed')
        OR s.seats_taken + ${heldCount({ type: 'session', id: raw('s.id') }, now)} > s.seats`,
  },
  {
    name: 'listing_oversold',
    description: 'listings with more units sold than were taken from stock, or more held than are in stock',
    selectViolations: (now) => sql`
      SELECT l.id FROM listings l LEFT JOIN (
        SELECT listing_id, sum(qty) AS qty FROM orders
        WHERE paid_at IS NOT NULL AND (status <> 'refunded' OR tracking_no IS NOT NULL) GROUP BY listing_id
      ) sold ON sold.listing_id = l.id
      WHERE sold.qty > l.sold_quantity OR ${heldCount({ type: 'listing', id: raw('l.id') }, now)} > l.quantity`,
  },
  {
    name: 'hold_without_checkout',
    description: 'events, lesson sessions or listings with a payment hold that has no open payment',
    selectViolations: (now) => sql`
      SELECT subject_id AS id FROM (
        SELECT subject_id, user_id FROM holds WHERE reason = 'payment' AND expires_at > ${now}
        EXCEPT
        SELECT coalesce(o.listing_id, b.session_id, p.subject_id), p.payer_id FROM payments p
        LEFT JOIN orders o ON p.purpose = 'order' AND o.id = p.subject_id
        LEFT JOIN bookings b ON p.purpose = 'booking' AND b.id = p.subject_id
        WHERE p.succeeded_at IS NULL AND p.closed_at IS NULL
      ) orphaned`,
  },
];
