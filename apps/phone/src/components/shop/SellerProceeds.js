import { useWatch } from 'react-hook-form';
import { readAmount } from '@teeward/rules/money/amounts';
import { ORDER_FEE_PERCENT } from '@teeward/rules/money/limits';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import PriceBreakdown from '../checkout/PriceBreakdown';

/** The seller's net amount for one item. Renders nothing until both amounts are readable. */
export default function SellerProceeds({ form, currency }) {
  const [priceText, shippingText] = useWatch({ control: form.control, name: ['priceMinor', 'shippingMinor'] });
  const priceMinor = readAmount(priceText, currency).value;
  const shippingMinor = readAmount(shippingText || '0', currency).value;
  if (!priceMinor || shippingMinor === undefined) return null;

  const { totalMinor, feeMinor, netMinor } = orderAmounts({ priceMinor, shippingMinor });
  return (
    <PriceBreakdown
      currency={currency}
      lines={[
        { label: 'Buyer pays', minor: totalMinor },
        { label: `Fee, ${ORDER_FEE_PERCENT}% of the price`, minor: feeMinor, deducted: true },
      ]}
      totalLabel="You receive"
      totalMinor={netMinor}
    />
  );
}
