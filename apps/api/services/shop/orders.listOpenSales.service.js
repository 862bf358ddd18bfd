import sql from 'sql-template-tag';
import { URGENCY } from '@teeward/rules/shop/orderFlow';

/** Returns the seller's paid, shipped and disputed orders, which prevent account deletion. */
export default function listOpenSales(ctx, sellerId) {
  return ctx.db.rows(sql`
    SELECT id, number::text, title, status FROM orders
    WHERE seller_id = ${sellerId} AND seller_urgency > ${URGENCY.finished} AND paid_at IS NOT NULL
    ORDER BY orders.number`);
}
