import sql from 'sql-template-tag';
import { insertValues } from '../../lib/columns.js';
import attachPhotos from '../photos/photos.attach.service.js';
import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function openDispute(ctx, viewer, orderId, { reason, description, photos }) {
  return runOrderAction(ctx, viewer, orderId, async (tx, { order, actor }) => {
    await applyTransition(tx, order, {
      action: 'dispute', actor, columns: { disputedFrom: order.status, awaitsReply: true },
    });
    const { id } = await tx.db.row(sql`INSERT INTO disputes ${insertValues({
      orderId,
      fromStatus: order.status,
      reason,
      description,
      photos,
      pausedDueAt: order.dueAt,
      pausedRemindAt: order.remindAt,
      openedAt: tx.clock.now(),
    })} RETURNING id`);
    await attachPhotos(tx, { type: 'dispute', id }, { ownerId: viewer.id, urls: photos });
  });
}
