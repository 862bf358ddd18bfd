import { orderFeeMinor } from '../money/amounts.js';

/** What `qty` of a listing costs the buyer and earns the seller. Shipping is charged once. */
export const orderAmounts = ({ priceMinor, shippingMinor }, qty = 1) => {
  const totalMinor = priceMinor * qty + shippingMinor;
  const feeMinor = orderFeeMinor(priceMinor * qty);
  return {
    itemMinor: priceMinor, shippingMinor, totalMinor, feeMinor, netMinor: totalMinor - feeMinor,
  };
};
