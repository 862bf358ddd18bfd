import sql from 'sql-template-tag';
import { TIMELINE_LABELS } from '@teeward/rules/shop/labels';
import { NotFoundError } from '../../lib/errors.js';
import { formatJsonTimestamp } from './jsonTimestamp.js';
import { selectOrders } from './orderQueries.js';
import { toOrderResponse } from './orderResponse.js';

const HISTORY_COLUMNS = sql`,
  ARRAY(
    SELECT json_build_object('action', s.action, 'status', s.status, 'by', s.actor, 'note', s.note,
      'at', ${formatJsonTimestamp('s.created_at')})
    FROM order_steps s WHERE s.order_id = o.id ORDER BY s.position
  ) AS timeline,
  ARRAY(
    SELECT json_build_object('id', d.id, 'reason', d.reason, 'description', d.description,
      'photos', d.photos, 'openedAt', ${formatJsonTimestamp('d.opened_at')}, 'reply', d.reply,
      'replyPhotos', d.reply_photos, 'repliedAt', ${formatJsonTimestamp('d.replied_at')},
      'outcome', d.outcome, 'note', d.note, 'closedAt', ${formatJsonTimestamp('d.closed_at')})
    FROM disputes d WHERE d.order_id = o.id ORDER BY d.opened_at, d.from_status
  ) AS disputes`;

export const getOrderRow = async (ctx, viewer, orderId) => {
  const [row] = await ctx.db.wideRows(sql`
    ${selectOrders(ctx, viewer.id, HISTORY_COLUMNS)}
    WHERE o.id = ${orderId} AND ${viewer.id} IN (o.buyer_id, o.seller_id)`);
  if (!row) throw new NotFoundError('order');
  return row;
};

export const toOrderDetail = (row, viewerId, now) => ({
  timeline: row.timeline.map((step) => ({ label: TIMELINE_LABELS[step.action], ...step })),
  disputes: row.disputes,
  ...toOrderResponse(row, viewerId, now),
});

export default async function getOrder(ctx, viewer, orderId) {
  return toOrderDetail(await getOrderRow(ctx, viewer, orderId), viewer.id, ctx.clock.now());
}
