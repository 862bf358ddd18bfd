import sql from 'sql-template-tag';
import sendRefund from './payments.sendRefund.service.js';

/** Tries every owed refund once, without waiting for its job's next turn. */
export default async function sendOwedRefunds(ctx) {
  const owed = await ctx.db.rows(sql`
    SELECT id FROM payments WHERE refund_owed_at IS NOT NULL AND status = 'succeeded'
    ORDER BY refund_owed_at`);
  for (const { id } of owed) {
    await sendRefund(ctx, id).catch((err) => ctx.log.warn({ err, paymentId: id }, 'a refund is still owed'));
  }
}
