import { formatMoney } from '@teeward/rules/money/format';

const formatTotal = (order) => formatMoney(order.totalMinor, order.currency);

const describeCancellation = (order) => {
  if (order.role === 'seller') return `The buyer gets ${formatTotal(order)} back, and the item returns to your stock.`;
  if (order.paidAt) return `You'll get ${formatTotal(order)} back.`;
  return order.payment.pending
    ? "Your payment is still being processed. If it goes through, we'll refund it."
    : "You won't be charged, and the item is no longer held for you.";
};

/**
 * How each of the server's order `actions` is presented. It opens `screen`, or asks for a
 * `confirmation` and then posts to its `path`. `changeAddress` is offered in checkout.
 */
export default {
  pay: { title: 'Continue to payment', isPrimary: true, screen: 'OrderCheckout' },
  ship: { title: 'Ship order', isPrimary: true, screen: 'ShipOrder' },
  replyToDispute: { title: 'Reply to the buyer', isPrimary: true, screen: 'DisputeReply' },
  correctTracking: { title: 'Correct tracking', screen: 'ShipOrder' },
  dispute: { title: 'Report a problem', screen: 'ReportProblem' },
  receive: {
    title: 'Mark received',
    isPrimary: true,
    confirmation: {
      path: 'receive',
      title: 'Happy with your order?',
      buttonTitle: 'Confirm delivery',
      describeResult: () => "The seller gets their money, and you can't report a problem after this. Check the item over first.",
    },
  },
  cancel: {
    title: 'Cancel order',
    confirmation: {
      path: 'cancel',
      title: 'Cancel this order?',
      buttonTitle: 'Yes, cancel it',
      variant: 'danger',
      describeResult: describeCancellation,
    },
  },
  refund: {
    title: 'Refund buyer',
    confirmation: {
      path: 'refund',
      title: 'Refund the buyer?',
      buttonTitle: 'Send the refund',
      variant: 'danger',
      describeResult: (order) => `They get ${formatTotal(order)} back, and you aren't paid for this sale. This can't be undone.`,
    },
  },
  withdrawDispute: {
    title: 'Withdraw report',
    confirmation: {
      path: 'withdraw-dispute',
      title: 'Withdraw your report?',
      buttonTitle: 'Yes, withdraw it',
      describeResult: (order) => `The order carries on where it was. You can't report another problem${order.trackingNo ? '' : ' until it ships'}.`,
    },
  },
};
