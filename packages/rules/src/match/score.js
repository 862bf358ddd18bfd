/* eslint-disable no-bitwise -- vibes and availability are stored as bit masks */
import { availabilityGrid } from '../golfers/availability.js';
import { countedHandicap } from '../golfers/handicap.js';
import { HANDICAP_SPAN, SCORE_WEIGHTS } from './limits.js';

export const countBits = (mask) => (mask === 0 ? 0 : 1 + countBits(mask & (mask - 1)));

/** The `boolean[7][4]` grid of the times when both golfers are free. */
export const sharedSlots = (a, b) => availabilityGrid(a.availabilityMask & b.availabilityMask);

const share = (part, whole) => (whole === 0 ? 0 : part / whole);

/** How well two `{ handicap, vibeMask, availabilityMask }` suit each other: 0 to 100, unrounded. */
export const matchScore = (a, b) => {
  const gap = Math.abs(countedHandicap(a.handicap) - countedHandicap(b.handicap));
  const closeness = Math.max(0, 1 - gap / HANDICAP_SPAN);
  const vibes = share(countBits(a.vibeMask & b.vibeMask), countBits(a.vibeMask | b.vibeMask));
  const availability = share(
    countBits(a.availabilityMask & b.availabilityMask),
    Math.min(countBits(a.availabilityMask), countBits(b.availabilityMask)),
  );
  return SCORE_WEIGHTS.handicap * closeness
    + SCORE_WEIGHTS.vibes * vibes
    + SCORE_WEIGHTS.availability * availability;
};
