import { buyerMayCancelAt } from './orderFlow.js';

const step = (text, dueLabel = null, dueAt = null) => ({ text, dueLabel, dueAt });

const refundState = ({ refundOwed }) => step(refundOwed ? 'Refund on its way.' : 'Your payment was refunded in full.');

const NEXT_STEPS = {
  buyer: {
    pending_payment: ({ payment, dueAt }) => (payment.pending
      ? step("Your payment is being processed. We'll tell you when it's done.", 'Cancelled if not paid by', dueAt)
      : step('Pay to complete this order.', 'Pay by', dueAt)),
    paid: (order, now) => (now < buyerMayCancelAt(order)
      ? step('The seller is getting your order ready.', "If it hasn't shipped, you can cancel from", buyerMayCancelAt(order))
      : step("The seller hasn't shipped yet. You can wait, or cancel for a full refund.", 'Refunded if not shipped by', order.dueAt)),
    shipped: ({ dueAt }) => step('Your order is on its way. Mark it received once you have checked it.', 'Report any problem by', dueAt),
    disputed: () => step("We're holding your money until the seller refunds you, you withdraw the report or Teeward decides."),
    delivered: () => step('This order is complete.'),
    refunded: ({ payment }) => refundState(payment),
    cancelled: ({ payment }) => {
      if (payment.refundReason) return refundState(payment);
      return step(payment.pending
        ? "Your payment is still being processed. If it goes through, we'll refund it."
        : "You weren't charged.");
    },
  },
  seller: {
    pending_payment: () => step("The buyer hasn't paid yet. Don't ship."),
    paid: ({ dueAt }) => step('Ship this order and add its tracking number.', 'Refunded if not shipped by', dueAt),
    shipped: ({ dueAt }) => step('Your money is released when the buyer marks it received.', 'At the latest on', dueAt),
    disputed: ({ awaitsReply }) => step(awaitsReply
      ? 'The buyer reported a problem. Reply with your side, or refund them.'
      : 'Teeward will read both sides and decide. You can still refund the buyer.'),
    delivered: () => step('This sale is complete, and its money has been released to your earnings.'),
    refunded: () => step('The buyer gets their money back in full.'),
    cancelled: () => step("This order was never paid. Don't ship."),
  },
};

/** What happens next, and by when. `order.payment` is the payment as its payer sees it. */
export const nextStep = (order, role, now) => NEXT_STEPS[role][order.status](order, now);
