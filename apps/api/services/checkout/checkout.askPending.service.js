import sql from 'sql-template-tag';
import forEachDue from '../../lib/forEachDue.js';
import settle from './settle.js';

// Asked side by side, so that a processor that hangs delays the rest of the sweep less.
const LANES = 8;

export default async function askPendingPayments(ctx) {
  const pending = await ctx.db.rows(sql`
    SELECT * FROM payments WHERE pending_since IS NOT NULL ORDER BY pending_since`);
  await forEachDue(pending, (payment) => settle(ctx, payment, { unattended: true }), LANES);
}
