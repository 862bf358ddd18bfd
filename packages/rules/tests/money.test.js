import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readAmount } from '../src/money/amounts.js';
import { decimalAmount, formatMoney, formatPrice } from '../src/money/format.js';
import { orderFeeMinor } from '../src/shop/amounts.js';

const anyMinor = fc.integer({ min: 0, max: 10_000_000 });

describe('typed amounts', () => {
  it.each([
    ['12.50', 'USD', 1250], ['12,5', 'USD', 1250], [' $ 12 ', 'USD', 1200], ['.99', 'USD', 99],
    ['1,200.50', 'USD', 120050], ['1.200,50 €', 'EUR', 120050], ['1\u00a0200', 'USD', 120000],
    ['19.99 usd', 'USD', 1999], ['１２', 'USD', 1200], ['¥1,200', 'JPY', 1200], ['$5', 'CAD', 500],
    ['0.125', 'KWD', 125], ['12.', 'USD', 1200],
  ])('should read %j in %s as %i', (input, currency, value) => {
    expect(readAmount(input, currency)).toEqual({ value });
  });

  it.each([
    ['1,200', /thousands or decimals/], ['1.200', /thousands or decimals/], ['0.125', /at most 2 decimals/],
    ['€12', /in USD/], ['-5', /in digits/], ['', /in digits/], ['12 50', /in digits/], ['1e3', /in digits/],
    ['1$2', /in digits/], ['100000.01', /most is \$100,000/],
  ])('should refuse %j and say why', (input, problem) => {
    expect(readAmount(input, 'USD').problem).toMatch(problem);
  });

  it('should read back whatever it shows, with a point or a comma', () => {
    fc.assert(fc.property(anyMinor, fc.constantFrom('USD', 'EUR', 'GBP', 'CAD', 'JPY', 'CHF'), (value, currency) => {
      const plain = decimalAmount(value, currency);
      for (const shown of [formatMoney(value, currency), plain, plain.replace('.', ',')]) {
        expect(readAmount(shown, currency)).toEqual({ value });
      }
    }));
  });

  it('should give any text either whole minor units or a problem', () => {
    fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,$ -e') }), (input) => {
      const { value, problem } = readAmount(input, 'USD');
      expect(Number.isSafeInteger(value) && value >= 0).toBe(problem === undefined);
    }), { numRuns: 2000 });
  });
});

describe('prices and fees', () => {
  it.each([[0, 'Free'], [9500, '$95'], [1250, '$12.50']])('should tag %i as %s', (minor, tag) => {
    expect(formatPrice(minor, 'USD')).toBe(tag);
  });

  it.each([[10000, 800], [6, 0], [7, 1], [1999, 160], [1993, 159]])('should charge %i a fee of %i', (items, fee) => {
    expect(orderFeeMinor(items)).toBe(fee);
  });
});
