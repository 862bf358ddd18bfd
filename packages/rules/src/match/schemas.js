import { z } from 'zod';
import {
  choice, flag, id, optional, queryNumber,
} from '../fields.js';
import { HANDICAP_RANGE_ERROR, isHandicapRangeValid } from '../golfers/handicap.js';
import {
  gender, handicap, level, radiusKm, typedHandicap,
} from '../golfers/schemas.js';
import { SWIPE_ACTIONS } from './labels.js';

const createFiltersSchema = (handicapLimit) => z.object({
  handicapMin: handicapLimit,
  handicapMax: handicapLimit,
  gender: optional(gender),
  level: optional(level),
  radiusKm: queryNumber(radiusKm),
}).refine(isHandicapRangeValid, { path: ['handicapMax'], error: HANDICAP_RANGE_ERROR });

export const candidateFiltersSchema = createFiltersSchema(queryNumber(handicap));

/** The same filters with handicaps as typed: "+2.4" is -2.4 and blank is null. */
export const candidateFiltersFormSchema = createFiltersSchema(typedHandicap);

export const swipeSchema = z.object({
  toUserId: id,
  action: choice(SWIPE_ACTIONS, 'Choose Pass or Connect.'),
  fromProfile: flag.optional(),
});
