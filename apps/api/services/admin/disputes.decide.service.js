import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import decideDispute from '../shop/disputes.decide.service.js';
import { lockOrder } from '../shop/locks.js';
import { findDispute } from './disputeQueries.js';

/** Decides one specific dispute, so that a stale page cannot decide the order's next dispute. */
export default function decideOpenDispute(ctx, { id, orderId }, decision) {
  return inTransaction(ctx, async (tx) => {
    await lockOrder(tx, orderId);
    const { closedAt } = await findDispute(tx, id);
    if (closedAt) throw new ConflictError('wrong_state', 'This dispute is already closed.');
    await decideDispute(tx, orderId, decision);
  });
}
