import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { addressOf } from '@teeward/rules/shop/addresses';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import { MAX_UNPAID_ORDERS } from '@teeward/rules/shop/limits';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { findLiveHold } from '../holds/holds.js';
import { requireExpectedTotal } from '../payments/expectedAmounts.js';
import { createPayment } from '../payments/payments.js';
import { lockGolfer } from '../people/golferLocks.js';
import attachPhotos from '../photos/photos.attach.service.js';
import { requireShippingCountry, saveAddress } from './addressBook.js';
import { toHoldSubject } from './listingQueries.js';
import { lockBuyer, lockListing } from './locks.js';
import getOrder from './orders.get.service.js';
import {
  applyTransition, emitOrderUpdate, getTimerColumns, getUrgencyColumns, writeOrder,
} from './orderTransitions.js';
import { createUnavailableError, getAvailability, holdStock } from './stock.js';

const ITEM_FIELDS = [
  'description', 'brand', 'category', 'condition', 'clubType', 'hand', 'flex', 'loft', 'size',
];

/** The buyer's unpaid orders, and any cancelled one for `listingId` with a pending payment. */
const findUnsettledOrders = (tx, buyerId, listingId) => tx.db.rows(sql`
  SELECT o.*, p.pending_since FROM orders o JOIN payments p ON p.id = o.payment_id
  WHERE o.buyer_id = ${buyerId} AND o.status = 'pending_payment'
  UNION ALL
  SELECT o.*, p.pending_since FROM orders o JOIN payments p ON p.id = o.payment_id
  WHERE o.buyer_id = ${buyerId} AND o.listing_id = ${listingId} AND o.status = 'cancelled'
    AND p.pending_since IS NOT NULL`);

const isIdenticalOrder = async (tx, order, input, totalMinor) => order.qty === input.qty
  && order.totalMinor === totalMinor
  && isDeepStrictEqual(addressOf(order), addressOf(input))
  && Boolean(await findLiveHold(tx, toHoldSubject(order.listingId), order.buyerId));

const insertOrder = async (tx, buyerId, listing, { id = randomUUID(), qty, ...input }) => {
  const now = tx.clock.now();
  const status = 'pending_payment';
  const { netMinor, ...amounts } = orderAmounts(listing, qty);
  const payment = await createPayment(tx, {
    purpose: 'order',
    subjectId: id,
    payerId: buyerId,
    payeeId: listing.sellerId,
    description: listing.title,
    amountMinor: amounts.totalMinor,
    feeMinor: amounts.feeMinor,
    currency: listing.currency,
  });
  const order = await writeOrder(tx, sql`INSERT INTO orders ${insertValues({
    id,
    listingId: listing.id,
    buyerId,
    sellerId: listing.sellerId,
    paymentId: payment.id,
    title: listing.title,
    photos: listing.photos,
    item: Object.fromEntries(ITEM_FIELDS.map((field) => [field, listing[field]])),
    qty,
    ...amounts,
    currency: listing.currency,
    ...addressOf(input),
    status,
    ...getUrgencyColumns({ status }),
    ...getTimerColumns(status, now),
    createdAt: now,
    updatedAt: now,
  })}`, { action: 'place', actor: 'buyer' });

  await holdStock(tx, order);
  await attachPhotos(tx, { type: 'order', id }, { ownerId: listing.sellerId, urls: listing.photos });
  if (input.saveAddress) await saveAddress(tx, buyerId, input);
  emitOrderUpdate(tx, order);
  return id;
};

const resolveOrderId = async (tx, buyerId, input) => {
  const listing = await lockListing(tx, input.listingId);
  if (listing.sellerId === buyerId) throw new ForbiddenError("You can't buy your own listing.");
  const { canTrade, available } = await getAvailability(tx, listing, buyerId);
  if (!canTrade || listing.status === 'draft') throw new NotFoundError('listing');

  const unsettledOrders = await findUnsettledOrders(tx, buyerId, listing.id);
  const previous = unsettledOrders.find(({ listingId }) => listingId === listing.id);
  if (previous?.status === 'cancelled') {
    throw new ConflictError('wrong_state', "Your earlier payment for this item is still being processed. Try again once it's settled.");
  }
  if (previous?.pendingSince) return previous.id;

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
export default async function placeOrder(ctx, viewer, input) {
  const orderId = await inTransaction(ctx, async (tx) => {
    await lockGolfer(tx, viewer.id);
    await lockBuyer(tx, viewer.id);
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'orders', ownerColumn: 'buyer_id', id: input.id, ownerId: viewer.id,
    });
    return isRepeat ? input.id : resolveOrderId(tx, viewer.id, input);
  });
  return getOrder(ctx, viewer, orderId);
}
