import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatHandicap } from '../src/golfers/handicap.js';
import { typedHandicap } from '../src/golfers/schemas.js';

describe('typed handicaps', () => {
  it.each([
    ['14.2', 14.2], [' 14,2 ', 14.2], ['+2.4', -2.4], ['+ 2,4', -2.4], ['-2.4', -2.4], ['+0', 0], ['54', 54],
    ['.5', 0.5], ['', null],
  ])('should read %j as %s', (input, value) => {
    expect(typedHandicap.parse(input)).toBe(value);
  });

  it.each([
    ['54.1', /from \+10 to 54/], ['+10.1', /from \+10 to 54/], ['12.34', /one decimal/], ['scratch', /like 14.2/],
    ['+', /like 14.2/], ['1 4', /like 14.2/],
  ])('should refuse %j and say why', (input, message) => {
    expect(typedHandicap.safeParse(input).error.issues[0].message).toMatch(message);
  });

  it('should read back every handicap it shows, and never show a minus', () => {
    fc.assert(fc.property(fc.integer({ min: -100, max: 540 }), (tenths) => {
      const shown = formatHandicap(tenths / 10);
      expect(shown).not.toContain('-');
      expect(typedHandicap.parse(shown.replace('.', ','))).toBe(tenths / 10);
    }), { numRuns: 1000 });
  });
});
