import { inTransaction } from '../../lib/transaction.js';
import { paymentView } from '../payments/paymentView.js';
import getEvent from './events.get.service.js';
import processJoins from './joinBatch.js';

/**
 * Concurrent joins to one event share a transaction. They would otherwise wait for its row lock one
 * by one, each holding a connection that other requests need.
 */
export default async function joinEvent(ctx, viewer, eventId, { expectedTotalMinor } = {}) {
  const payment = await ctx.joinQueue.add(
    eventId,
    { userId: viewer.id, expectedTotalMinor },
    (requests) => inTransaction(ctx, (tx) => processJoins(tx, eventId, requests)),
  );
  return { event: await getEvent(ctx, viewer, eventId), payment: payment && paymentView(payment) };
}
