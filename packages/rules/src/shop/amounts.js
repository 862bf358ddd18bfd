import { ORDER_FEE_PERCENT } from '../money/limits.js';

/** The platform's share of an order's items, rounded half up. */
export const orderFeeMinor = (itemsMinor) => (
  Number((BigInt(itemsMinor) * BigInt(ORDER_FEE_PERCENT) + 50n) / 100n)
);

/** What `qty` of a listing costs the buyer and earns the seller. Shipping is charged once. */
export const orderAmounts = ({ priceMinor, shippingMinor }, qty = 1) => {
  const totalMinor = priceMinor * qty + shippingMinor;
  const feeMinor = orderFeeMinor(priceMinor * qty);
  return {
    itemMinor: priceMinor, shippingMinor, totalMinor, feeMinor, netMinor: totalMinor - feeMinor,
  };
};
