import { z } from 'zod';
import {
  choice, flag, id, optional, queryNumber,
} from '../fields.js';
import { handicap } from '../golfers/handicap.js';
import { gender, level, radiusKm } from '../golfers/schemas.js';

export const SWIPE_ACTIONS = { pass: 'Pass', connect: 'Connect' };

export const candidateFiltersSchema = z.object({
  handicapMin: queryNumber(handicap),
  handicapMax: queryNumber(handicap),
  gender: optional(gender),
  level: optional(level),
  radiusKm: queryNumber(radiusKm),
}).refine(({ handicapMin, handicapMax }) => !(handicapMin > handicapMax), {
  path: ['handicapMax'], error: "The highest handicap can't be below the lowest.",
});

export const swipeSchema = z.object({
  toUserId: id,
  action: choice(SWIPE_ACTIONS, 'Choose Pass or Connect.'),
  fromProfile: flag.optional(),
});
