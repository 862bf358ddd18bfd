import { ORDER_FEE_PERCENT } from '@teeward/rules/money/limits';
import { getChargeLines } from './orderText';
import PriceBreakdown from '../checkout/PriceBreakdown';

export default function OrderAmounts({ order }) {
  const lines = getChargeLines(order);
  const isRefunded = order.status === 'refunded';
  const breakdown = order.role === 'seller' && !isRefunded
    ? {
      lines: [...lines, { label: `Teeward fee (${ORDER_FEE_PERCENT}%)`, minor: order.feeMinor, deducted: true }],
      totalLabel: 'You receive',
      totalMinor: order.netMinor,
    }
    : { lines, totalLabel: isRefunded ? 'Refund' : 'Total', totalMinor: order.totalMinor };
  return <PriceBreakdown currency={order.currency} {...breakdown} />;
}
