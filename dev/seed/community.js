import Chance from 'chance';
import { DAY_PARTS, WEEKDAYS } from '@teeward/rules/golfers/availability';
import { profileSchema } from '@teeward/rules/golfers/schemas';
import { DAY } from '@teeward/rules/time';
import { parse } from '../../apps/api/lib/parse.js';
import { createAccount } from '../../apps/api/services/auth/accounts.js';
import { hashPassword } from '../../apps/api/services/auth/passwords.js';
import { findViewer } from '../../apps/api/services/people/golfers.js';
import saveProfile from '../../apps/api/services/people/profile.save.service.js';
import setFlags from '../../apps/api/services/people/profile.setFlags.service.js';
import setPayoutAccount from '../../apps/api/services/people/profile.setPayoutAccount.service.js';
import { emailOf, LOGINS, PASSWORD } from '../logins.js';
import { CITIES } from './cities.js';
import { uploadPortrait } from './pictures/upload.js';
import { ROSTER } from './roster.js';

const HOME_SPREAD_DEGREES = 0.14;

// How likely a golfer is to be free, in per cent, from morning to evening.
const WEEKS = {
  weekends: { weekday: [0, 0, 0, 25], weekend: [100, 70, 30, 0] },
  afterWork: { weekday: [0, 0, 10, 70], weekend: [60, 50, 80, 20] },
  dawn: { weekday: [60, 0, 0, 0], weekend: [100, 20, 0, 0] },
  weekdays: { weekday: [70, 50, 30, 0], weekend: [40, 0, 0, 0] },
  anyTime: { weekday: [80, 70, 40, 10], weekend: [90, 70, 40, 10] },
};

const getLevel = (handicap) => {
  if (handicap === null) return 'new';
  if (handicap > 25) return 'beginner';
  if (handicap > 10) return 'intermediate';
  return handicap > 2 ? 'advanced' : 'expert';
};

const buildProfile = (ctx, golfer, chance) => {
  const city = CITIES[golfer.city];
  const spread = golfer.isTestLogin ? 0 : HOME_SPREAD_DEGREES;
  const addJitter = (degrees) => degrees + chance.floating({ min: -spread, max: spread });
  const { weekday, weekend } = WEEKS[golfer.week];
  return {
    ...golfer,
    birthYear: ctx.clock.now().getFullYear() - golfer.age,
    acceptedTerms: true,
    level: getLevel(golfer.handicap),
    homeLat: addJitter(city.lat),
    homeLng: addJitter(city.lng),
    homeLabel: city.label,
    homeCountry: city.country,
    radiusKm: golfer.isTestLogin ? 40 : chance.pickone([30, 40, 50, 60, 80]),
    availability: WEEKDAYS.map((day) => DAY_PARTS.map((_name, part) => (
      chance.bool({ likelihood: (['Saturday', 'Sunday'].includes(day) ? weekend : weekday)[part] })
    ))),
  };
};

const signUp = async (ago, golfer) => {
  const {
    key, city, isTestLogin, hasPayout = false, hasPhoto = true,
  } = golfer;
  // A generator each, so that adding a golfer changes nobody else.
  const chance = new Chance(key);
  const ctx = ago(chance.integer({ min: 120, max: 500 }) * DAY);
  const email = emailOf(key);

  const { id } = await createAccount(ctx, email, await hashPassword(ctx, PASSWORD));
  const profile = buildProfile(ctx, golfer, chance);
  const photoUrl = hasPhoto ? await uploadPortrait(ctx, { ...golfer, id }, chance) : null;
  await saveProfile(ctx, id, parse(profileSchema, { ...profile, photoUrl }));
  await setFlags(ctx, id, golfer);
  if (hasPayout) await setPayoutAccount(ctx, id, { payoutAccountId: `acct_${chance.hash({ length: 12 })}` });

  return {
    ...await findViewer(ctx, id), key, city, email, isTestLogin,
  };
};

/** Creates a backdated account for each roster entry, and returns them as viewers. */
export default function seedCommunity(ago) {
  const golfers = Object.entries(ROSTER).flatMap(([city, locals]) => locals.map((golfer) => ({
    ...golfer, city, isTestLogin: LOGINS.some(({ key }) => key === golfer.key),
  })));
  return Promise.all(golfers.map((golfer) => signUp(ago, golfer)));
}
