import sql from 'sql-template-tag';
import forEachDue from '../../lib/forEachDue.js';
import isDueBy from '../../lib/isDueBy.js';
import { inTransaction } from '../../lib/transaction.js';
import { releaseEarnings } from '../payments/earnings.js';
import { endBooking, findBookings } from './bookingTransitions.js';
import { lockSession } from './sessions.js';

const forEachLockedSession = (ctx, sessions, handleSession) => forEachDue(sessions, ({ id }) => (
  inTransaction(ctx, async (tx) => handleSession(tx, await lockSession(tx, id)))
));

// A booking with a pending attempt holds no seat by now, and waits for the gateway's outcome.
const expireUnpaidBookings = async (ctx) => {
  const isExpired = sql`
    b.state = 'pending_payment' AND ${isDueBy('b.expires_at', ctx.clock.now())} AND p.pending_since IS NULL`;
  const sessions = await ctx.db.rows(sql`
    SELECT DISTINCT b.session_id AS id FROM bookings b JOIN payments p ON p.id = b.payment_id WHERE ${isExpired}`);
  await forEachLockedSession(ctx, sessions, async (tx, session) => {
    for (const booking of await findBookings(tx, session, isExpired)) {
      await endBooking(tx, session, booking, { reason: "This booking wasn't paid in time." });
    }
  });
};

const releaseSessionEarnings = async (ctx) => {
  const isDue = sql`${isDueBy('earnings_due_at', ctx.clock.now())}`;
  const sessions = await ctx.db.rows(sql`SELECT id FROM sessions WHERE ${isDue}`);
  await forEachLockedSession(ctx, sessions, async (tx, session) => {
    const rowCount = await tx.db.run(sql`
      UPDATE sessions SET earnings_due_at = NULL WHERE id = ${session.id} AND ${isDue}`);
    if (rowCount === 0) return;
    const bookings = await findBookings(tx, session, sql`p.status = 'succeeded'`);
    await releaseEarnings(tx, 'booking', bookings.map(({ id }) => id));
  });
};

export default [expireUnpaidBookings, releaseSessionEarnings];
