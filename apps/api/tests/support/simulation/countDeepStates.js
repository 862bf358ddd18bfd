import sql, { join, raw } from 'sql-template-tag';

const ORDER_ACTIONS = [
  'expire', 'abandon', 'receive', 'refund', 'refundUnshipped', 'assumeDelivered', 'withdrawDispute',
  'decideRefunded', 'decideDelivered',
];

const DEEP_STATES = {
  refundedTicket: "payments WHERE purpose = 'event' AND status = 'refunded'",
  lateTicketCharge: "payments WHERE purpose = 'event' AND refusal_code IS NOT NULL",
  lateBookingCharge: "payments WHERE purpose = 'booking' AND refusal_code IS NOT NULL",
  lateOrderCharge: "payments WHERE purpose = 'order' AND refusal_code IS NOT NULL",
  forfeitedTicket: 'event_late_leaves',
  resoldTicket: "payments WHERE refund_reason LIKE 'Someone took the seat%'",
  waitlistOffer: "notifications WHERE title LIKE 'A seat opened%'",
  forfeitedBooking: "bookings WHERE state = 'cancelled' AND confirmed_at IS NOT NULL",
  refundedBooking: "bookings WHERE state = 'refunded' AND confirmed_at IS NOT NULL",
  deletedPayer: "payments p JOIN users u ON u.id = p.payer_id WHERE u.status = 'deleted' AND succeeded_at IS NOT NULL",
  suspendedPayee: "earnings e JOIN users u ON u.id = e.user_id WHERE u.status = 'suspended'",
  paidOutEarning: "earnings WHERE status = 'paid_out'",
  ...Object.fromEntries(ORDER_ACTIONS.map((action) => [action, `order_steps WHERE action = '${action}'`])),
};

/** Counts the rows in states that only a sequence of several operations can reach. */
export default function countDeepStates(ctx) {
  const columns = Object.entries(DEEP_STATES)
    .map(([name, source]) => raw(`(SELECT count(*) FROM ${source}) AS "${name}"`));
  return ctx.db.row(sql`SELECT ${join(columns)}`);
}
