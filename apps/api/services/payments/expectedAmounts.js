import { formatMoney } from '@teeward/rules/money/format';
import { ConflictError } from '../../lib/errors.js';

export const requireExpectedTotal = (expectedTotalMinor, totalMinor, currency) => {
  if ((expectedTotalMinor ?? totalMinor) !== totalMinor) {
    const message = `The price has changed. The total is now ${formatMoney(totalMinor, currency)}.`;
    throw new ConflictError('price_changed', message, { totalMinor });
  }
};

/** Throws 409 `price_changed` if `expectedRefundMinor` is set and differs from the terms. */
export const requireExpectedRefund = (expectedRefundMinor, { refundMinor, message }) => {
  if ((expectedRefundMinor ?? refundMinor) !== refundMinor) {
    throw new ConflictError('price_changed', `Your refund has changed. ${message}`, { refundMinor });
  }
};
