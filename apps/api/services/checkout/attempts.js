import sql from 'sql-template-tag';
import { assignments } from '../../lib/columns.js';

// Until a payment succeeds, `closed_at` is the only column that anything but an attempt changes.
const updatePayment = async (ctx, payment, changes, condition) => {
  const row = await ctx.db.row(sql`
    UPDATE payments SET ${assignments(changes)} WHERE id = ${payment.id} AND ${condition} RETURNING closed_at`);
  return row && { ...payment, ...changes, closedAt: row.closedAt };
};

/** Returns `payment` with a new attempt, or null unless it was payable and `condition` held. */
export const recordAttempt = (ctx, payment, intent, condition = sql`TRUE`) => updatePayment(ctx, payment, {
  status: 'created',
  failureMessage: null,
  pendingSince: ctx.clock.now(),
  providerIntentId: intent.intentId,
  payUrl: intent.payUrl ?? null,
}, sql`coalesce(succeeded_at, closed_at, pending_since) IS NULL AND ${condition}`);

/** Returns `payment` with its attempt's outcome, or null if another caller has recorded that. */
export const recordOutcome = (tx, payment, { status, message }) => updatePayment(tx, payment, {
  status,
  pendingSince: null,
  succeededAt: status === 'succeeded' ? tx.clock.now() : null,
  failureMessage: status === 'failed' ? message || 'The payment was declined.' : null,
}, sql`provider_intent_id = ${payment.providerIntentId} AND status = 'created'`);
