import sql from 'sql-template-tag';
import { insertValues } from '../../lib/columns.js';
import { NotFoundError } from '../../lib/errors.js';
import { requireGateway } from './gateway.js';

export const getOwnPayment = async (ctx, payerId, paymentId) => {
  const [payment] = await ctx.db.wideRows(sql`SELECT * FROM payments WHERE id = ${paymentId} AND payer_id = ${payerId}`);
  if (!payment) throw new NotFoundError('payment');
  return payment;
};

export const lockPayment = (tx, paymentId) => (
  tx.db.row(sql`SELECT * FROM payments WHERE id = ${paymentId} FOR NO KEY UPDATE`)
);

/**
 * Gives up a subject's unsettled payments, or one payer's. An attempt under way is still asked
 * about, and refunded if it succeeds.
 */
export const closePayments = (tx, { purpose, subjectId, payerId = null }) => tx.db.run(sql`
  UPDATE payments SET closed_at = ${tx.clock.now()}
  WHERE subject_id = ${subjectId} AND purpose = ${purpose} AND payer_id = coalesce(${payerId}, payer_id)
    AND succeeded_at IS NULL AND closed_at IS NULL`);

/**
 * @param {{
 *   id?, purpose, subjectId, payerId, payeeId, description, amountMinor, feeMinor?, currency
 * }} fields
 */
export const buildPaymentInsert = (ctx, fields) => {
  requireGateway(ctx);
  return sql`INSERT INTO payments ${insertValues({ feeMinor: 0, createdAt: ctx.clock.now(), ...fields })}`;
};

/** Returns or creates the payer's one unsettled payment. Requires the subject's row lock. */
export const openPayment = async (tx, fields) => {
  requireGateway(tx);
  const {
    purpose, subjectId, payerId, amountMinor,
  } = fields;
  // A closed payment with a pending attempt is reopened, because a second one could charge too.
  const unsettled = await tx.db.row(sql`
    UPDATE payments SET closed_at = NULL
    WHERE subject_id = ${subjectId} AND purpose = ${purpose} AND payer_id = ${payerId}
      AND succeeded_at IS NULL AND (closed_at IS NULL OR pending_since IS NOT NULL)
    RETURNING *`);
  if (unsettled?.pendingSince || unsettled?.amountMinor === amountMinor) return unsettled;
  if (unsettled) await closePayments(tx, fields);
  return tx.db.row(sql`${buildPaymentInsert(tx, fields)} RETURNING *`);
};
