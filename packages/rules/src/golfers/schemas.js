import { z } from 'zod';
import {
  choice, countryCode, flag, latitude, longitude, optional, photoUrl, publicText, text, typed,
  wholeNumber,
} from '../fields.js';
import { DAY_PARTS, WEEKDAYS } from './availability.js';
import { HANDICAP_PRECISION_HINT, readHandicap } from './handicap.js';
import { GENDERS, LEVELS } from './labels.js';
import {
  DISPLAY_NAME_LENGTH, HANDICAP, MAX_AGE, MIN_AGE, RADIUS_KM, VIBE_COUNT,
} from './limits.js';
import { VIBES } from './vibes.js';

const HANDICAP_RANGE_HINT = `A handicap runs from +${-HANDICAP.min} to ${HANDICAP.max}.`;
const YEAR_HINT = 'Type your birth year in four digits, like 1988.';
const VIBE_HINT = `Pick ${VIBE_COUNT.min} to ${VIBE_COUNT.max} vibes.`;
const GRID_HINT = { error: 'Availability has seven days of four times each.' };

const ageThisYear = (birthYear) => new Date().getFullYear() - birthYear;

export const handicap = z.number({ error: HANDICAP_RANGE_HINT })
  .min(HANDICAP.min)
  .max(HANDICAP.max)
  .refine((value) => Math.abs(value * 10 - Math.round(value * 10)) < 1e-6, HANDICAP_PRECISION_HINT);

export const typedHandicap = typed(readHandicap).pipe(handicap.nullable());

export const gender = choice(GENDERS, 'Choose a gender.');
export const level = choice(LEVELS, 'Choose your experience level.');
export const radiusKm = wholeNumber('The radius in km', RADIUS_KM);

export const profileSchema = z.object({
  displayName: publicText('Your name', DISPLAY_NAME_LENGTH),
  photoUrl: optional(photoUrl),
  gender,
  birthYear: z.int({ error: YEAR_HINT })
    .refine((year) => ageThisYear(year) <= MAX_AGE, YEAR_HINT)
    .refine((year) => ageThisYear(year) >= MIN_AGE, `Teeward is for golfers aged ${MIN_AGE} and over.`),
  acceptedTerms: z.literal(true, { error: `Confirm that you're ${MIN_AGE} or older and accept the terms.` }),
  handicap: handicap.nullable(),
  level,
  vibeTags: z.array(choice(VIBES, VIBE_HINT), { error: VIBE_HINT })
    .overwrite((tags) => [...new Set(tags)])
    .min(VIBE_COUNT.min)
    .max(VIBE_COUNT.max),
  homeLat: latitude,
  homeLng: longitude,
  homeLabel: text('Your home area', { max: 120 }),
  homeCountry: optional(countryCode),
  radiusKm,
  availability: z.array(z.array(flag, GRID_HINT).length(DAY_PARTS.length), GRID_HINT)
    .length(WEEKDAYS.length),
  ownGenderOnly: flag.optional(),
});

export const OWN_GENDER_HINT = 'Choose your gender to be shown only to golfers who share it.';

/** Not part of `profileSchema`, because a PATCH can contain either field without the other. */
export const isVisibilityValid = (profile) => !profile.ownGenderOnly || profile.gender !== 'undisclosed';

export const profileChangesSchema = profileSchema.partial();

export const payoutAccountSchema = z.object({
  payoutAccountId: text('The payout account', { min: 3, max: 100 }),
});
