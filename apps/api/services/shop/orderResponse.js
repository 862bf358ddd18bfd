import { addressOf } from '@teeward/rules/shop/addresses';
import { trackingUrl } from '@teeward/rules/shop/carriers';
import { nextStep } from '@teeward/rules/shop/nextStep';
import {
  OPEN_STATUSES, orderActions, URGENCY, urgencyFor,
} from '@teeward/rules/shop/orderFlow';
import { paymentView } from '../payments/paymentView.js';

/** Returns 'buyer', 'seller', or null when `userId` is neither. */
export const getOrderRole = (order, userId) => {
  if (order.buyerId === userId) return 'buyer';
  return order.sellerId === userId ? 'seller' : null;
};

/**
 * The fields that the `orders` row alone determines: the payload of `order:updated`. The seller
 * gets the address of an open order only, since the buyer of a finished one may be hidden.
 */
export const toOrderState = (order, role, now) => ({
  id: order.id,
  number: String(order.number),
  role,
  status: order.status,
  needsAction: urgencyFor(order, role) === URGENCY.needsAction,
  listingId: order.listingId,
  title: order.title,
  photos: order.photos,
  item: order.item,
  qty: order.qty,
  itemMinor: order.itemMinor,
  shippingMinor: order.shippingMinor,
  totalMinor: order.totalMinor,
  feeMinor: order.feeMinor,
  netMinor: order.totalMinor - order.feeMinor,
  currency: order.currency,
  ...addressOf(role === 'buyer' || OPEN_STATUSES.includes(order.status) ? order : {}),
  carrier: order.carrier,
  trackingNo: order.trackingNo,
  trackingUrl: trackingUrl(order.carrier, order.trackingNo),
  paymentId: order.paymentId,
  paidAt: order.paidAt,
  createdAt: order.createdAt,
  updatedAt: order.updatedAt,
  actions: orderActions(order, role, now),
});

/** @param {object} row a row of `selectOrders` */
export const toOrderResponse = (row, viewerId, now) => {
  const role = getOrderRole(row, viewerId);
  const payment = paymentView({ ...row, id: row.paymentId, status: row.paymentStatus });
  const showsCounterparty = row.isCounterpartyVisible || OPEN_STATUSES.includes(row.status);
  const buyer = role === 'buyer' || showsCounterparty ? row.buyer : null;
  const seller = role === 'seller' || showsCounterparty ? row.seller : null;
  return {
    buyerId: buyer?.id ?? null,
    sellerId: seller?.id ?? null,
    buyer,
    seller,
    canMessage: row.isCounterpartyVisible,
    payment: role === 'buyer' ? payment : null,
    holdExpiresAt: row.holdExpiresAt,
    next: nextStep({ payment, ...row }, role, now),
    ...toOrderState(row, role, now),
    ...(buyer && row.paidAt && addressOf(row)),
  };
};
