import { randomUUID } from 'node:crypto';
import {
  ADDRESS, buildListingInput, DISPUTE, SHIPMENT,
} from '../shop.js';
import {
  closeRecord, expectRefund, listRecent, pickOtherGolfer, recordPayment,
} from './model.js';

const listListings = (model) => listRecent(model.listings, 2);

/** Returns a `listTargets` for the orders that were last seen in one of `statuses`. */
export const selectOrders = (...statuses) => (model) => (
  listRecent(model.orders.filter(({ status }) => statuses.includes(status)), 4)
);

const createOrderOperation = (weight, statuses, roles, action, input) => ({
  weight,
  listTargets: selectOrders(...statuses),
  async run({ send }, order, chance) {
    const actor = chance.pickone(roles) === 'buyer' ? order.golfer : order.listing.seller;
    const { ok, body } = await send(actor, 'post', `/orders/${order.id}/${action}`, input);
    if (!ok) return;
    Object.assign(order, { status: body.order.status });
    if (['cancelled', 'refunded'].includes(body.order.status)) expectRefund(order);
  },
});

/** @type {Record<string, import('./model.js').Operation>} */
export default {
  createListing: {
    weight: 2,
    listTargets: (model) => model.golfers,
    async run({ model, send }, seller, chance) {
      const [id, quantity] = [randomUUID(), chance.pickone([1, 1, 3, 5])];
      const priceMinor = chance.integer({ min: 100, max: 50_000 });
      const input = await buildListingInput({ photo: () => seller.photoUrl }, { priceMinor });
      const { ok } = await send(seller, 'post', '/listings', { ...input, id, quantity });
      if (ok) model.listings.push({ id, seller, suppliedCount: quantity });
    },
  },
  restockListing: {
    weight: 2,
    listTargets: listListings,
    async run({ send }, listing) {
      const { ok, retryCount = 0 } = await send(listing.seller, 'patch', `/listings/${listing.id}`, {
        previousQuantity: 0, quantity: 1,
      });
      // An upper bound: an attempt whose response was lost may also have added a unit.
      Object.assign(listing, { suppliedCount: listing.suppliedCount + Number(ok) + retryCount });
    },
  },
  removeListing: {
    weight: 1,
    listTargets: listListings,
    async run({ send }, listing) {
      await send(listing.seller, 'delete', `/listings/${listing.id}`);
      closeRecord(listing);
    },
  },
  placeOrder: {
    weight: 12,
    listTargets: listListings,
    async run({ model, send }, listing, chance) {
      const golfer = pickOtherGolfer(model, listing.seller, chance);
      const { ok, body } = await send(golfer, 'post', '/orders', {
        id: randomUUID(), listingId: listing.id, qty: chance.pickone([1, 1, 1, 2]), ...ADDRESS,
      });
      if (!ok) return;
      const { id, status, paymentId } = body.order;
      const order = {
        id, status, listing, golfer,
      };
      model.orders.push(order);
      recordPayment(model, order, paymentId);
    },
  },
  cancelOrder: createOrderOperation(2, ['pending_payment', 'paid'], ['buyer', 'seller'], 'cancel'),
  shipOrder: createOrderOperation(4, ['paid'], ['seller'], 'ship', SHIPMENT),
  receiveOrder: createOrderOperation(2, ['shipped'], ['buyer'], 'receive'),
  disputeOrder: createOrderOperation(3, ['paid', 'shipped'], ['buyer'], 'dispute', DISPUTE),
  withdrawDispute: createOrderOperation(2, ['disputed'], ['buyer'], 'withdraw-dispute'),
  refundOrder: createOrderOperation(1, ['shipped', 'disputed'], ['seller'], 'refund'),
};
