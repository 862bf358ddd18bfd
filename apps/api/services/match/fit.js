import { matchScore, sharedSlots } from '@teeward/rules/match/score';

// Floating point leaves an exact 62.5 a hair either side, and it should round up from both.
const HAIR = 1e-9;

/** How a golfer suits the viewer. Both are `{ handicap, vibeMask, availabilityMask }`. */
export default function fitWith(viewer, other) {
  return {
    score: Math.round(matchScore(viewer, other) + HAIR),
    sharedSlots: sharedSlots(viewer, other),
  };
}
