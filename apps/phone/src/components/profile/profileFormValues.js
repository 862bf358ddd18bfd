import { z } from 'zod';
import { fromText } from '@teeward/rules/fields';
import { availabilityGrid } from '@teeward/rules/golfers/availability';
import { formatHandicap } from '@teeward/rules/golfers/handicap';
import { DEFAULT_RADIUS_KM } from '@teeward/rules/golfers/limits';
import {
  isVisibilityValid, OWN_GENDER_HINT, profileSchema, typedHandicap,
} from '@teeward/rules/golfers/schemas';

const { shape } = profileSchema;

const identityShape = {
  displayName: shape.displayName,
  photoUrl: shape.photoUrl,
  gender: shape.gender,
  ownGenderOnly: shape.ownGenderOnly,
  birthYear: fromText(shape.birthYear),
};

const gameShape = {
  // null is the explicit "No handicap yet", so a blank string is an omission.
  handicap: z.string().trim().min(1, 'Type your handicap, or switch on "No handicap yet".').pipe(typedHandicap)
    .nullable(),
  level: shape.level,
  vibeTags: shape.vibeTags,
};

const scheduleShape = {
  home: z.object({
    label: shape.homeLabel, lat: shape.homeLat, lng: shape.homeLng, country: shape.homeCountry,
  }, { error: 'Choose your home area.' }),
  radiusKm: shape.radiusKm,
  availability: shape.availability,
};

const visibilityCheck = z.refine(isVisibilityValid, { path: ['ownGenderOnly'], error: OWN_GENDER_HINT });

export const identitySchema = z.object({ ...identityShape, acceptedTerms: shape.acceptedTerms })
  .check(visibilityCheck);
export const gameSchema = z.object(gameShape);
export const scheduleSchema = z.object(scheduleShape);
export const profileEditorSchema = z.object({ ...identityShape, ...gameShape, ...scheduleShape })
  .check(visibilityCheck);

export const IDENTITY_DEFAULTS = {
  displayName: '', photoUrl: null, gender: null, ownGenderOnly: false, birthYear: '', acceptedTerms: false,
};
export const GAME_DEFAULTS = { handicap: '', level: null, vibeTags: [] };
export const SCHEDULE_DEFAULTS = {
  home: null, radiusKm: DEFAULT_RADIUS_KM, availability: availabilityGrid(0),
};

export const toFormValues = (profile) => ({
  displayName: profile.displayName,
  photoUrl: profile.photoUrl,
  gender: profile.gender,
  ownGenderOnly: profile.ownGenderOnly,
  birthYear: String(profile.birthYear),
  handicap: profile.handicap === null ? null : formatHandicap(profile.handicap),
  level: profile.level,
  vibeTags: profile.vibeTags,
  home: {
    label: profile.homeLabel,
    lat: profile.homeLat,
    lng: profile.homeLng,
    country: profile.homeCountry,
  },
  radiusKm: profile.radiusKm,
  availability: profile.availability,
});

/** Converts parsed form values to the request body of `PUT /profile`. */
export const toProfileInput = ({ home, ...values }) => ({
  ...values, homeLabel: home.label, homeLat: home.lat, homeLng: home.lng, homeCountry: home.country,
});

/** Returns the inputs that differ from `profile`, so a stale cache cannot revert other fields. */
export const toProfileChanges = (values, profile) => Object.fromEntries(
  Object.entries(toProfileInput(values))
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(profile[name])),
);
