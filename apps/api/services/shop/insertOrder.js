import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { addressOf } from '@teeward/rules/shop/addresses';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import { insertValues } from '../../lib/columns.js';
import combineWrites from '../../lib/combineWrites.js';
import { buildPaymentInsert } from '../payments/payments.js';
import buildPhotoUsesInsert from '../photos/photoUses.js';
import { buildAddressUpsert } from './addressBook.js';
import { buildStepInsert, getTimerColumns, getUrgencyColumns } from './orderTransitions.js';
import { buildStockHold } from './stock.js';

const ITEM_FIELDS = [
  'description', 'brand', 'category', 'condition', 'clubType', 'hand', 'flex', 'loft', 'size',
];

const toOrderColumns = (buyerId, listing, input, now) => {
  const status = 'pending_payment';
  const { netMinor, ...amounts } = orderAmounts(listing, input.qty);
  return {
    id: input.id ?? randomUUID(),
    listingId: listing.id,
    buyerId,
    sellerId: listing.sellerId,
    paymentId: randomUUID(),
    title: listing.title,
    photos: listing.photos,
    item: Object.fromEntries(ITEM_FIELDS.map((field) => [field, listing[field]])),
    qty: input.qty,
    currency: listing.currency,
    status,
    createdAt: now,
    updatedAt: now,
    ...amounts,
    ...addressOf(input),
    ...getUrgencyColumns({ status }),
    ...getTimerColumns(status, now),
  };
};

/** Inserts an unpaid order, its payment and its hold. Returns its id. Requires `lockListing`. */
export default function insertOrder(tx, buyerId, listing, input) {
  const now = tx.clock.now();
  const order = toOrderColumns(buyerId, listing, input, now);
  tx.db.send(combineWrites([
    sql`INSERT INTO orders ${insertValues(order)}`,
    buildStepInsert(order, { action: 'place', actor: 'buyer' }),
    buildPaymentInsert(tx, {
      id: order.paymentId,
      purpose: 'order',
      subjectId: order.id,
      payerId: buyerId,
      payeeId: order.sellerId,
      description: order.title,
      amountMinor: order.totalMinor,
      feeMinor: order.feeMinor,
      currency: order.currency,
    }),
    buildStockHold(order, now),
    buildPhotoUsesInsert({ type: 'order', id: order.id }, order.photos),
    ...(input.saveAddress ? [buildAddressUpsert(buyerId, input)] : []),
  ]));
  return order.id;
}
