import { emitToUsers } from '../../realtime/emit.js';

/** A payment as its payer sees it. */
export const paymentView = (row) => ({
  id: row.id,
  purpose: row.purpose,
  subjectId: row.subjectId,
  description: row.description,
  amountMinor: row.amountMinor,
  currency: row.currency,
  status: row.status,
  providerIntentId: row.providerIntentId,
  pending: row.pendingSince !== null,
  payUrl: row.pendingSince && row.payUrl,
  payable: row.succeededAt === null && row.closedAt === null,
  failureMessage: row.failureMessage,
  refusalCode: row.refusalCode,
  refundOwed: row.refundOwedAt !== null && row.status !== 'refunded',
  refundReason: row.refundReason,
});

export const announcePayment = (ctx, row) => (
  emitToUsers(ctx, [row.payerId], 'payment:updated', { payment: paymentView(row) })
);
