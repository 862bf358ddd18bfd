import sql from 'sql-template-tag';
import attachPhotos from '../photos/photos.attach.service.js';
import { isOpenDisputeOf } from './orderEffects.js';
import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function replyToDispute(ctx, viewer, orderId, { reply, photos }) {
  return runOrderAction(ctx, viewer, orderId, async (tx, { order, actor }) => {
    await applyTransition(tx, order, { action: 'replyToDispute', actor, columns: { awaitsReply: false } });
    const { id } = await tx.db.row(sql`
      UPDATE disputes SET reply = ${reply}, reply_photos = ${photos}, replied_at = ${tx.clock.now()}
      WHERE ${isOpenDisputeOf(orderId)} RETURNING id`);
    await attachPhotos(tx, { type: 'dispute_reply', id }, { ownerId: viewer.id, urls: photos });
  });
}
