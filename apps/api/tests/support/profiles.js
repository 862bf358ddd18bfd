import Chance from 'chance';

const chance = new Chance('teeward');

export const PASSWORD = 'up-and-down-for-par';

export const SCOTTSDALE = { lat: 33.51, lng: -111.9 };

const weekendMornings = Array.from({ length: 7 }, (_, day) => [day >= 5, false, false, false]);

export const newEmail = () => `${chance.word({ length: 10 })}@example.com`;

export const profileInput = (overrides = {}) => ({
  displayName: `${chance.first({ gender: 'female', nationality: 'en' })} ${chance.letter({ casing: 'upper' })}.`,
  gender: 'female',
  birthYear: 1988,
  acceptedTerms: true,
  handicap: 14.2,
  level: 'intermediate',
  vibeTags: ['relaxed', 'walking'],
  homeLat: SCOTTSDALE.lat,
  homeLng: SCOTTSDALE.lng,
  homeLabel: 'Scottsdale, Arizona, United States',
  homeCountry: 'US',
  radiusKm: 40,
  availability: weekendMornings,
  ...overrides,
});
