import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { addressOf } from '@teeward/rules/shop/addresses';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import { MAX_UNPAID_ORDERS } from '@teeward/rules/shop/limits';
import { isOwnRepeat, lockClientId } from '../../lib/clientIds.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { findLiveHold } from '../holds/holds.js';
import { requireExpectedTotal } from '../payments/expectedAmounts.js';
import { lockPayment } from '../payments/payments.js';
import { requireShippingCountry } from './addressBook.js';
import insertOrder from './insertOrder.js';
import { toHoldSubject } from './listingQueries.js';
import { lockBuyer, lockListing, lockOrder } from './locks.js';
import { getOrderRow, toOrderDetail } from './orders.get.service.js';
import { applyTransition, emitOrderUpdate } from './orderTransitions.js';
import { createUnavailableError, getAvailability } from './stock.js';

// Unsettled: the buyer's unpaid orders, and a cancelled one for `listingId` with a pending payment.
// That can only be the latest cancelled one, because it prevents a further order.
const selectEarlierOrders = ({ id = null, listingId }) => sql`,
  (SELECT buyer_id FROM orders WHERE id = ${id}) AS existing_buyer_id,
  (SELECT coalesce(json_agg(unsettled), '[]') FROM (
    SELECT id, listing_id AS "listingId" FROM orders WHERE buyer_id = buyer.id AND status = 'pending_payment'
    UNION ALL
    SELECT o.id, o.listing_id FROM (
      SELECT id, listing_id, payment_id FROM orders
      WHERE buyer_id = buyer.id AND listing_id = ${listingId} AND status = 'cancelled' ORDER BY number DESC LIMIT 1
    ) o WHERE (SELECT pending_since FROM payments WHERE id = o.payment_id) IS NOT NULL
  ) unsettled) AS unsettled_orders`;

// An attempt starts without the listing's lock, so only the payment's lock keeps `isPaying` true.
const lockPreviousOrder = async (tx, orderId) => {
  const { order } = await lockOrder(tx, orderId);
  const { pendingSince } = await lockPayment(tx, order.paymentId);
  return { ...order, isPaying: pendingSince !== null };
};

const isIdenticalOrder = async (tx, order, input, totalMinor) => order.qty === input.qty
  && order.totalMinor === totalMinor
  && isDeepStrictEqual(addressOf(order), addressOf(input))
  && Boolean(await findLiveHold(tx, toHoldSubject(order.listingId), order.buyerId));

const resolveOrderId = async (tx, buyerId, input, listing, state) => {
  const { canTrade, available, unsettledOrders } = state;
  if (listing.sellerId === buyerId) throw new ForbiddenError("You can't buy your own listing.");
  if (!canTrade || listing.status === 'draft') throw new NotFoundError('listing');

  const previousId = unsettledOrders.find(({ listingId }) => listingId === listing.id)?.id;
  const previous = previousId && await lockPreviousOrder(tx, previousId);
  if (previous?.status === 'cancelled') {
    throw new ConflictError('wrong_state', "Your earlier payment for this item is still being processed. Try again once it's settled.");
  }
  if (previous?.isPaying) return previous.id;

  if (available < input.qty) throw createUnavailableError(available);
  requireShippingCountry(listing, input);
  const { totalMinor } = orderAmounts(listing, input.qty);
  requireExpectedTotal(input.expectedTotalMinor, totalMinor, listing.currency);

  if (previous) {
    if (!input.id && await isIdenticalOrder(tx, previous, input, totalMinor)) return previous.id;
    await applyTransition(tx, previous, {
      action: 'cancel', actor: 'buyer', note: 'Replaced by a new order.', columns: { wasReplaced: true },
    });
  } else if (unsettledOrders.length >= MAX_UNPAID_ORDERS) {
    throw new ConflictError('wrong_state', `You have ${MAX_UNPAID_ORDERS} unpaid orders. Pay or cancel one in Orders first.`);
  }
  return insertOrder(tx, buyerId, listing, input);
};

/** Places an order and holds its stock. A repeated request returns the existing order. */
export default function placeOrder(ctx, viewer, input) {
  return inTransaction(ctx, async (tx) => {
    lockBuyer(tx, viewer.id);
    if (input.id) lockClientId(tx, input.id);
    const listing = await lockListing(tx, input.listingId);
    const state = await getAvailability(tx, listing, viewer.id, selectEarlierOrders(input));
    const isRepeat = isOwnRepeat(state.existingBuyerId, viewer.id);
    const orderId = isRepeat
      ? input.id
      : await resolveOrderId(tx, viewer.id, input, listing, state);
    const row = await getOrderRow(tx, viewer, orderId);
    if (!isRepeat) emitOrderUpdate(tx, row);
    return toOrderDetail(row, viewer.id, tx.clock.now());
  });
}
