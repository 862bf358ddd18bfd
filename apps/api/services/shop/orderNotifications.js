import { formatMoney } from '@teeward/rules/money/format';
import { addressLines } from '@teeward/rules/shop/addresses';
import { trackingUrl } from '@teeward/rules/shop/carriers';
import { BUYER_MAY_CANCEL_AFTER, DELIVERED_AFTER } from '@teeward/rules/shop/limits';
import { countOf } from '@teeward/rules/text';
import { DAY } from '@teeward/rules/time';
import notify from '../notifications/notify.js';

// No text here names a golfer, so every notification is delivered across a block too.

export const getRefundReason = ({ action, actor, note }) => ({
  cancel: `The ${actor} cancelled the order.`,
  refund: 'The seller refunded the order.',
  refundUnshipped: "The order wasn't shipped in time.",
  decideRefunded: 'Teeward decided the problem report for the buyer.',
  abandon: note,
}[action]);

const formatOrder = (order) => `“${order.title}” (order ${order.number})`;
const formatTotal = (order) => formatMoney(order.totalMinor, order.currency);
const formatNet = (order) => formatMoney(order.totalMinor - order.feeMinor, order.currency);

const formatReceipt = (order, operatorName) => [
  `Receipt from ${operatorName} for order ${order.number}`,
  '',
  `${order.qty} × ${order.title}: ${formatMoney(order.itemMinor * order.qty, order.currency)}`,
  `Shipping: ${formatMoney(order.shippingMinor, order.currency)}`,
  `Total paid: ${formatTotal(order)}`,
  '',
  'Ships to:',
  ...addressLines(order),
  '',
  `The seller is paid when you confirm delivery, or ${DELIVERED_AFTER / DAY} days after shipping. Until then you can report a problem.`,
].join('\n');

const buildTrackingNotification = (order, title) => {
  const body = `${formatOrder(order)} is with ${order.carrier}. Its tracking number is ${order.trackingNo}.`;
  const url = trackingUrl(order.carrier, order.trackingNo);
  return { buyer: { title, body, mail: { text: url ? `${body}\n\nTrack it: ${url}` : body } } };
};

const BY_ACTION = {
  pay: (order, _step, config) => ({
    buyer: {
      title: `Your receipt for order ${order.number}`,
      body: `You paid ${formatTotal(order)} for “${order.title}”.`,
      mail: { text: formatReceipt(order, config.operatorName) },
    },
    seller: {
      title: 'You made a sale',
      body: `Ship ${order.qty} × ${formatOrder(order)} within ${BUYER_MAY_CANCEL_AFTER / DAY} days. You'll receive ${formatNet(order)} once it's delivered.`,
    },
  }),
  ship: (order) => buildTrackingNotification(order, 'Your order has shipped'),
  correctTracking: (order) => buildTrackingNotification(order, 'Your tracking number changed'),
  expire: (order) => ({
    buyer: { title: 'Order cancelled', body: `${formatOrder(order)} wasn't paid in time.` },
  }),
  abandon: (order, { note }) => ({
    buyer: { title: 'Order cancelled', body: `${formatOrder(order)} was cancelled. ${note}` },
  }),
  dispute: (order) => ({
    buyer: { title: 'We have your problem report', body: `We're holding your money for ${formatOrder(order)} until it's settled.` },
    seller: { title: 'A buyer reported a problem', body: `Reply to the report on ${formatOrder(order)}, or refund the buyer.` },
  }),
  replyToDispute: (order) => ({
    buyer: { title: 'The seller replied', body: `Read their reply to your report on ${formatOrder(order)}.` },
  }),
  withdrawDispute: (order) => ({
    seller: { title: 'Problem report withdrawn', body: `${formatOrder(order)} carries on where it was.` },
  }),
};

const formatAdminNote = ({ actor, note }) => (actor === 'admin' ? ` Teeward's note: ${note}` : '');

// These take precedence over BY_ACTION.
const BY_STATUS = {
  refunded: (order, step) => {
    const reason = getRefundReason(step) + formatAdminNote(step);
    return {
      buyer: { title: 'Refund on its way', body: `You'll get ${formatTotal(order)} back for ${formatOrder(order)}. ${reason}` },
      seller: { title: 'Sale refunded', body: `The buyer gets ${formatTotal(order)} back for ${formatOrder(order)}. ${reason}` },
    };
  },
  delivered: (order, step) => ({
    buyer: { title: 'Order complete', body: `${formatOrder(order)} is marked delivered.${formatAdminNote(step)}` },
    seller: { title: `${formatNet(order)} released`, body: `${formatOrder(order)} was delivered, and its money is in your earnings.${formatAdminNote(step)}` },
  }),
};

const REMINDERS = {
  paid: (order, timeLeft) => ({
    seller: { title: 'An order is waiting to ship', body: `Ship ${formatOrder(order)} soon. It's refunded in ${timeLeft}, and the buyer can cancel before then.` },
  }),
  shipped: (order, timeLeft) => ({
    buyer: { title: 'Has your order arrived?', body: `${formatOrder(order)} counts as delivered in ${timeLeft}. After that you can't report a problem.` },
  }),
};

const notifyRoles = async (tx, order, notificationsByRole) => {
  for (const [role, notification] of Object.entries(notificationsByRole)) {
    await notify(tx, [order[`${role}Id`]], { kind: 'money', subject: { type: 'order', id: order.id }, ...notification });
  }
};

export const notifyTransition = (tx, order, step) => {
  const buildNotifications = BY_STATUS[order.status] ?? BY_ACTION[step.action];
  return notifyRoles(tx, order, buildNotifications?.(order, step, tx.config) ?? {});
};

export const notifyDeadline = (tx, order) => {
  const timeLeft = countOf(Math.round((order.dueAt - tx.clock.now()) / DAY), 'day');
  return notifyRoles(tx, order, REMINDERS[order.status](order, timeLeft));
};
