import { inTransaction } from '../../lib/transaction.js';
import { paymentView } from '../payments/paymentView.js';
import { lockGolfer } from '../people/golferLocks.js';
import getEvent from './events.get.service.js';
import processJoins, { GOLFER_LOCKED } from './joinBatch.js';

// Concurrent joins to one event share a transaction. They would otherwise wait for its row lock one
// by one, each holding a connection that other requests need.
const enqueueJoin = async (ctx, eventId, request) => {
  const result = await ctx.joinQueue.add(eventId, request, (requests) => (
    inTransaction(ctx, (tx) => processJoins(tx, eventId, requests))
  ));
  if (result !== GOLFER_LOCKED) return result;

  // Waits for the lock outside the queue, so that it delays no other golfer.
  await inTransaction(ctx, (tx) => lockGolfer(tx, request.userId));
  return enqueueJoin(ctx, eventId, request);
};

export default async function joinEvent(ctx, viewer, eventId, { expectedTotalMinor } = {}) {
  const payment = await enqueueJoin(ctx, eventId, { userId: viewer.id, expectedTotalMinor });
  return { event: await getEvent(ctx, viewer, eventId), payment: payment && paymentView(payment) };
}
