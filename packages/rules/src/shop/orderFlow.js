import { before, DAY } from '../time.js';
import {
  BUYER_MAY_CANCEL_AFTER, DELIVERED_AFTER, DELIVERY_WARNING_AFTER, SHIP_REMINDER_AFTER,
  UNPAID_CANCELLED_AFTER, UNSHIPPED_REFUNDED_AFTER,
} from './limits.js';

/** Paid for and not yet finished. */
export const OPEN_STATUSES = ['paid', 'shipped', 'disputed'];

/** Counted back from the shipping deadline, so that a dispute pauses both alike. */
export const buyerMayCancelAt = (order) => (
  before(order.dueAt, UNSHIPPED_REFUNDED_AFTER - BUYER_MAY_CANCEL_AFTER)
);

// Each gives the reason why a step is closed, or false.
const sellerStillHasTime = (order, now) => now < buyerMayCancelAt(order)
  && `The seller has ${BUYER_MAY_CANCEL_AFTER / DAY} days to ship. You can cancel after that.`;
const alreadyDisputed = (order) => order.disputedFrom === order.status
  && "You've already reported a problem at this stage of the order.";
const alreadyReplied = (order) => !order.awaitsReply && "You've already replied to this report.";
const alreadyShipped = (order) => order.disputedFrom === 'shipped' && 'This order has been shipped.';

const whereItWas = (order) => order.disputedFrom;

/** The whole order flow: from, action, by whom, to, and what can close the step. */
const TRANSITIONS = [
  ['pending_payment', 'pay', 'buyer', 'paid'],
  ['pending_payment', 'changeAddress', 'buyer', 'pending_payment'],
  ['pending_payment', 'cancel', 'buyer', 'cancelled'],
  ['pending_payment', 'expire', 'system', 'cancelled'],
  ['pending_payment', 'abandon', 'system', 'cancelled'],

  ['paid', 'ship', 'seller', 'shipped'],
  ['paid', 'cancel', 'seller', 'refunded'],
  ['paid', 'cancel', 'buyer', 'refunded', sellerStillHasTime],
  ['paid', 'dispute', 'buyer', 'disputed', alreadyDisputed],
  ['paid', 'refundUnshipped', 'system', 'refunded'],
  ['paid', 'abandon', 'system', 'refunded'],

  ['shipped', 'receive', 'buyer', 'delivered'],
  ['shipped', 'dispute', 'buyer', 'disputed', alreadyDisputed],
  ['shipped', 'correctTracking', 'seller', 'shipped'],
  ['shipped', 'refund', 'seller', 'refunded'],
  ['shipped', 'assumeDelivered', 'system', 'delivered'],

  ['disputed', 'withdrawDispute', 'buyer', whereItWas],
  ['disputed', 'replyToDispute', 'seller', 'disputed', alreadyReplied],
  ['disputed', 'refund', 'seller', 'refunded'],
  ['disputed', 'decideRefunded', 'admin', 'refunded'],
  ['disputed', 'decideDelivered', 'admin', 'delivered'],
  ['disputed', 'abandon', 'system', 'refunded', alreadyShipped],
].map(([from, action, by, to, closed = () => false]) => ({
  from, action, by, to, closed,
}));

/** What the system does when a status has lasted too long, and when it reminds someone first. */
export const ORDER_TIMERS = {
  pending_payment: { action: 'expire', dueAfter: UNPAID_CANCELLED_AFTER },
  paid: { action: 'refundUnshipped', dueAfter: UNSHIPPED_REFUNDED_AFTER, remindAfter: SHIP_REMINDER_AFTER },
  shipped: { action: 'assumeDelivered', dueAfter: DELIVERED_AFTER, remindAfter: DELIVERY_WARNING_AFTER },
};

const STANDINGS = {
  pending_payment: "This order hasn't been paid yet",
  paid: 'This order is paid and waiting to be shipped',
  shipped: 'This order has been shipped',
  delivered: 'This order has been delivered',
  disputed: 'This order has an open problem report',
  refunded: 'This order has been refunded',
  cancelled: 'This order has been cancelled',
};

/**
 * Gives `{ to }`, the status that an action leads to, or `{ code, problem }`.
 * @param {'buyer' | 'seller' | 'admin' | 'system'} role
 */
export const transition = (order, action, role, now) => {
  const steps = TRANSITIONS.filter((step) => step.action === action && step.by === role);
  if (steps.length === 0) return { code: 'forbidden', problem: `The ${role} can't do that.` };
  const step = steps.find(({ from }) => from === order.status);
  const problem = step ? step.closed(order, now) : `${STANDINGS[order.status]}, so you can't do that.`;
  if (problem) return { code: 'wrong_state', problem };
  return { to: typeof step.to === 'function' ? step.to(order) : step.to };
};

export const orderActions = (order, role, now) => TRANSITIONS
  .filter(({ from, by, closed }) => from === order.status && by === role && !closed(order, now))
  .map(({ action }) => action);

export const URGENCY = { finished: 0, underWay: 1, needsAction: 2 };

/** Where an order sorts among a golfer's purchases or sales. */
export const urgencyFor = ({ status, awaitsReply }, role) => {
  const needsAction = role === 'buyer'
    ? status === 'pending_payment'
    : status === 'paid' || (status === 'disputed' && awaitsReply);
  if (needsAction) return URGENCY.needsAction;
  return OPEN_STATUSES.includes(status) ? URGENCY.underWay : URGENCY.finished;
};
