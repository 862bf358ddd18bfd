import { DELETED_GOLFER } from '@teeward/rules/chat/labels';
import sql from 'sql-template-tag';
import { RADIUS_KM } from '@teeward/rules/golfers/limits';
import { assignments } from '../../lib/columns.js';

// The row remains because messages and money records reference it.
const ERASED_PROFILE = {
  displayName: DELETED_GOLFER,
  searchText: '',
  photoUrl: null,
  gender: 'undisclosed',
  birthYear: 0,
  handicap: null,
  level: 'new',
  vibeTags: [],
  vibeMask: 0,
  availabilityMask: 0,
  homeLat: 0,
  homeLng: 0,
  homeLabel: '',
  homeCountry: null,
  radiusKm: RADIUS_KM.min,
  ownGenderOnly: false,
  isInstructor: false,
  isShop: false,
  shopName: null,
};

/** Erases personal data. `payout_account_id` is kept only while earnings are still to be paid. */
export default async function eraseProfile(tx, userId) {
  await tx.db.run(sql`
    UPDATE users SET ${assignments(ERASED_PROFILE)}, payout_account_id = CASE WHEN EXISTS (
      SELECT FROM earnings WHERE user_id = ${userId} AND status IN ('held', 'available')
    ) THEN payout_account_id END
    WHERE id = ${userId}`);
  // A chat with no message, read or unread, was listed only for its connection.
  await tx.db.run(sql`
    WITH own AS (
      DELETE FROM connections WHERE user_id = ${userId} RETURNING other_id, conversation_id
    ), unlisted AS (
      UPDATE conversation_members SET active_at = NULL
      WHERE conversation_id = ANY(ARRAY(SELECT conversation_id FROM own)) AND read_seq = 0 AND unread_since IS NULL
    )
    DELETE FROM connections WHERE user_id IN (SELECT other_id FROM own) AND other_id = ${userId}`);
  await tx.db.run(sql`DELETE FROM swipes WHERE from_user_id = ${userId}`);
  await tx.db.run(sql`DELETE FROM notifications WHERE user_id = ${userId} OR actor_id = ${userId}`);
  await tx.db.run(sql`DELETE FROM reports WHERE target_user_id = ${userId}`);
}
