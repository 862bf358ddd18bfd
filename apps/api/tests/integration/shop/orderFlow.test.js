import { describe, expect, it } from 'vitest';
import { createSale, getOrder, ORDER_REQUESTS } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const ROLE_ACTIONS = {
  buyer: ['pay', 'changeAddress', 'cancel', 'receive', 'dispute', 'withdrawDispute'],
  seller: ['ship', 'cancel', 'refund', 'replyToDispute'],
  stranger: [],
};

// The resulting status of every accepted request. Paying again only reports the earlier charge.
const ACCEPTED = {
  pending_payment: { 'buyer pay': 'paid', 'buyer changeAddress': 'pending_payment', 'buyer cancel': 'cancelled' },
  paid: {
    'buyer pay': 'paid', 'buyer dispute': 'disputed', 'seller ship': 'shipped', 'seller cancel': 'refunded', 'seller refund': 'refunded',
  },
  shipped: {
    'buyer pay': 'shipped', 'buyer receive': 'delivered', 'buyer dispute': 'disputed', 'seller ship': 'shipped', 'seller refund': 'refunded',
  },
  disputed: {
    'buyer pay': 'disputed', 'buyer withdrawDispute': 'shipped', 'seller replyToDispute': 'disputed', 'seller refund': 'refunded',
  },
  delivered: { 'buyer pay': 'delivered' },
  refunded: {},
  cancelled: {},
};

const getRejectionStatus = (role, action) => {
  if (ROLE_ACTIONS[role].includes(action)) return 409;
  // A payment is visible to its payer only.
  return role === 'stranger' || action === 'pay' ? 404 : 403;
};

describe.each(Object.keys(ACCEPTED))('a %s order', (status) => {
  const cases = Object.keys(ROLE_ACTIONS).flatMap((role) => Object.keys(ORDER_REQUESTS)
    .map((action) => ({ role, action, nextStatus: ACCEPTED[status][`${role} ${action}`] })));
  let sharedSale;

  it.each(cases.filter(({ nextStatus }) => nextStatus))('should be $nextStatus after $action by the $role', async ({ role, action, nextStatus }) => {
    const sale = await createSale(api, status);
    await ORDER_REQUESTS[action](sale[role], sale.order).expect(200);

    expect((await getOrder(sale.buyer, sale.order)).status).toBe(nextStatus);
  });

  it.each(cases.filter(({ nextStatus }) => !nextStatus))('should reject $action by the $role and stay unchanged', async ({ role, action }) => {
    sharedSale ??= { ...await createSale(api, status), stranger: await api.golfer() };
    const { buyer, order } = sharedSale;
    const orderBefore = await getOrder(buyer, order);
    const response = await ORDER_REQUESTS[action](sharedSale[role], order);

    expect(response.status).toBe(getRejectionStatus(role, action));
    expect(await getOrder(buyer, order)).toEqual(orderBefore);
  });
});

it.each([
  ['pending_payment', ['pay', 'changeAddress', 'cancel'], []],
  ['paid', ['dispute'], ['ship', 'cancel']],
  ['shipped', ['receive', 'dispute'], ['correctTracking', 'refund']],
  ['disputed', ['withdrawDispute'], ['replyToDispute', 'refund']],
  ['delivered', [], []],
  ['refunded', [], []],
  ['cancelled', [], []],
])('should offer a %s order\'s buyer %j and its seller %j', async (status, buyerActions, sellerActions) => {
  const { buyer, seller, order } = await createSale(api, status);

  expect((await getOrder(buyer, order)).actions).toEqual(buyerActions);
  expect((await getOrder(seller, order)).actions).toEqual(sellerActions);
});
