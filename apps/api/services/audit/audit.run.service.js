import sql from 'sql-template-tag';
import { after, SECOND } from '@teeward/rules/time';
import inventoryChecks from './inventoryChecks.js';
import moneyChecks, { IS_RETAINED } from './moneyChecks.js';

/**
 * @typedef {object} Check
 * @property {string} name
 * @property {string} description what the returned ids identify
 * @property {(now: Date) => object} selectViolations one statement, and so one snapshot, which
 *   makes the check valid while the API is serving
 */
export const CHECKS = [...inventoryChecks, ...moneyChecks];

// A hold that expires as its check starts may already have been reassigned.
const HOLD_EXPIRY_MARGIN = 5 * SECOND;

const getTotals = (ctx) => ctx.db.rows(sql`
  SELECT p.currency,
    coalesce(sum(p.amount_minor) FILTER (WHERE ${IS_RETAINED}), 0) AS retained_minor,
    coalesce(sum(e.net_minor), 0) AS earnings_minor, coalesce(sum(e.fee_minor), 0) AS fees_minor,
    count(*) FILTER (WHERE p.status = 'succeeded' AND p.refund_owed_at IS NOT NULL) AS owed_refund_count,
    count(p.pending_since) AS pending_count
  FROM payments p LEFT JOIN earnings e ON e.payment_id = p.id AND e.status <> 'void'
  GROUP BY p.currency ORDER BY p.currency`);

/** Returns `violations`, one `{ name, description, ids }` per failed check, and `totals`. */
export default async function runAudit(ctx) {
  const violations = [];
  for (const { name, description, selectViolations } of CHECKS) {
    const rows = await ctx.db.rows(selectViolations(after(ctx.clock.now(), HOLD_EXPIRY_MARGIN)));
    if (rows.length > 0) violations.push({ name, description, ids: rows.map(({ id }) => id) });
  }
  return { violations, totals: await getTotals(ctx) };
}
