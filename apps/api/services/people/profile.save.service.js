import sql from 'sql-template-tag';
import { availabilityMask } from '@teeward/rules/golfers/availability';
import { snapToHomeGrid } from '@teeward/rules/golfers/distance';
import { isVisibilityValid, OWN_GENDER_HINT } from '@teeward/rules/golfers/schemas';
import { vibeMask } from '@teeward/rules/golfers/vibes';
import { KINDS_OFF_AT_FIRST } from '@teeward/rules/notifications/kinds';
import { foldText } from '@teeward/rules/text';
import { assignments, insertValues } from '../../lib/columns.js';
import { invalidField, UnauthenticatedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import attachPhotos from '../photos/photos.attach.service.js';
import getProfile from './profile.get.service.js';

const toColumns = (profile) => ({
  displayName: profile.displayName,
  searchText: foldText(profile.displayName),
  photoUrl: profile.photoUrl,
  gender: profile.gender,
  birthYear: profile.birthYear,
  handicap: profile.handicap,
  level: profile.level,
  vibeTags: profile.vibeTags,
  vibeMask: vibeMask(profile.vibeTags),
  availabilityMask: availabilityMask(profile.availability),
  homeLat: snapToHomeGrid(profile.homeLat),
  homeLng: snapToHomeGrid(profile.homeLng),
  homeLabel: profile.homeLabel,
  homeCountry: profile.homeCountry,
  radiusKm: profile.radiusKm,
  ownGenderOnly: profile.ownGenderOnly ?? false,
});

/** Creates the profile at onboarding, or applies `changes` to the existing one. */
export default function saveProfile(ctx, userId, changes) {
  return inTransaction(ctx, async (tx) => {
    const account = await tx.db.row(sql`
      SELECT 1 FROM accounts WHERE id = ${userId} AND email IS NOT NULL FOR NO KEY UPDATE`);
    if (!account) throw new UnauthenticatedError();

    const columns = toColumns({ ...await getProfile(tx, userId), ...changes });
    if (!isVisibilityValid(columns)) throw invalidField('ownGenderOnly', OWN_GENDER_HINT);
    const created = { id: userId, mutedKinds: KINDS_OFF_AT_FIRST, createdAt: tx.clock.now() };
    await tx.db.run(sql`
      INSERT INTO users ${insertValues({ ...created, ...columns })}
      ON CONFLICT (id) DO UPDATE SET ${assignments(columns)}`);
    await attachPhotos(tx, { type: 'user', id: userId }, {
      ownerId: userId, urls: [columns.photoUrl].filter(Boolean), field: 'photoUrl',
    });
    return getProfile(tx, userId);
  });
}
