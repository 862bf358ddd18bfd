import { z } from 'zod';
import { typed, wholeNumber } from '../fields.js';
import { currencyDecimals, currencySign, formatPrice } from './format.js';
import { MAX_AMOUNT_MINOR } from './limits.js';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Thousands split by one kind of mark, then decimals behind another.
const GROUPED = /^([1-9]\d{0,2}([ .,'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

const withoutCurrency = (input, currency) => {
  const sign = currencySign(currency);
  return [currency, sign, sign.replace(/[A-Z]/g, '')]
    .reduce((rest, mark) => rest.replace(mark, ' '), input.normalize('NFKC').toUpperCase())
    .trim()
    .replace(/\s*([.,])\s*/g, '$1');
};

const digitsOf = (figure) => {
  const grouped = GROUPED.exec(figure);
  if (grouped) return [grouped[1].replace(/\D/g, ''), grouped[3]];
  return PLAIN.exec(figure)?.slice(1) ?? [];
};

/** Reads "$1,200.50" or "12,5" into minor units, without floating point. */
export const readAmount = (input, currency) => {
  const decimals = currencyDecimals(currency);
  const figure = withoutCurrency(input, currency);
  if (/\p{Sc}/u.test(figure)) return { problem: `Amounts are in ${currency}.` };

  const [whole, fraction = ''] = digitsOf(figure);
  if (!whole && !fraction) return { problem: 'Type an amount in digits, like 25.' };
  if (decimals > 0 && GROUPED.test(figure) && PLAIN.test(figure)) {
    return { problem: `“${figure}” could mean thousands or decimals. Type ${whole} for thousands.` };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `An amount in ${currency} has ${decimals ? `at most ${decimals}` : 'no'} decimals.` };
  }

  const value = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (value > MAX_AMOUNT_MINOR) return { problem: `The most is ${formatPrice(MAX_AMOUNT_MINOR, currency)}.` };
  return { value };
};

export const typedAmount = (currency) => typed((input) => readAmount(input, currency));

export const amountMinor = (name, { min = 0 } = {}) => (
  wholeNumber(name, { min, max: MAX_AMOUNT_MINOR })
);

/** The total that the golfer saw. A purchase is refused if the real one differs. */
export const expectedTotalMinor = z.int({ error: "That total isn't valid." }).min(0).nullish();

/** The body for leaving an event or cancelling a booking: the refund that the golfer was shown. */
export const expectedRefundSchema = z.object({ expectedRefundMinor: expectedTotalMinor });
