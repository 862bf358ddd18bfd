import { ORDER_STATUSES } from '@teeward/rules/shop/labels';

const STATUS_TONES = {
  pending_payment: 'flag', paid: 'primary', shipped: 'primary', disputed: 'warning',
};

export const formatOrderTitle = ({ qty, title }) => (qty > 1 ? `${qty} × ${title}` : title);

/** Returns the Tag props for the order's status, from the viewer's side. */
export const getStatusTag = (order) => {
  if (order.payment?.refundOwed) return { title: 'Refund on its way', tone: 'warning' };
  if (order.payment?.pending) return { title: 'Payment pending', tone: 'warning' };
  if (order.role === 'seller' && order.needsAction) {
    return { title: order.status === 'paid' ? 'Ready to ship' : 'Needs your reply', tone: 'flag' };
  }
  return { title: ORDER_STATUSES[order.status], tone: STATUS_TONES[order.status] ?? 'neutral' };
};

/** Returns the PriceBreakdown lines that add up to the buyer's total. */
export const getChargeLines = ({ qty, itemMinor, shippingMinor }) => [
  { label: qty > 1 ? `${qty} items` : 'Item', minor: itemMinor * qty },
  { label: 'Shipping', minor: shippingMinor },
];
