import { describe, expect, it } from 'vitest';
import { matchScore } from '../src/match/score.js';

const golfer = (handicap, vibeMask, availabilityMask) => ({ handicap, vibeMask, availabilityMask });

describe('matchScore', () => {
  it.each([
    ['twins', golfer(14.2, 0b11, 0b101), golfer(14.2, 0b11, 0b101), 100],
    ['golfers with nothing in common', golfer(0, 0b01, 0b01), golfer(20, 0b10, 0b10), 0],
    ['handicaps five apart', golfer(10, 0b01, 0b01), golfer(15, 0b10, 0b10), 30],
    ['a plus handicap', golfer(-2, 0b01, 0b01), golfer(8, 0b10, 0b10), 20],
    ['no handicap, counted as 45', golfer(null, 0b01, 0b01), golfer(40, 0b10, 0b10), 30],
    ['one shared vibe of four', golfer(0, 0b0011, 0b01), golfer(54, 0b1110, 0b10), 8.75],
    ['one of two slots shared', golfer(0, 0b01, 0b00011), golfer(54, 0b10, 0b11110), 12.5],
    ['an empty availability grid', golfer(9, 0b1, 0), golfer(9, 0b1, 0b111), 75],
  ])('should score %s the same from either side', (_name, one, other, expected) => {
    expect(matchScore(one, other)).toBeCloseTo(expected, 9);
    expect(matchScore(other, one)).toBeCloseTo(expected, 9);
  });
});
