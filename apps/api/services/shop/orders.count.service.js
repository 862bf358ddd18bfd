import sql from 'sql-template-tag';
import { URGENCY } from '@teeward/rules/shop/orderFlow';

export default function countOrdersNeedingAction(ctx, viewer) {
  return ctx.db.row(sql`
    SELECT (SELECT count(*) FROM orders
        WHERE buyer_id = ${viewer.id} AND buyer_urgency = ${URGENCY.needsAction} AND NOT was_replaced) AS buyer,
      count(*) AS seller, count(*) FILTER (WHERE status = 'paid') AS to_ship
    FROM orders
    WHERE seller_id = ${viewer.id} AND seller_urgency = ${URGENCY.needsAction} AND paid_at IS NOT NULL`);
}
