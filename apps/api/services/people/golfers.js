import sql, { raw } from 'sql-template-tag';
import { ForbiddenError } from '../../lib/errors.js';

/** A golfer as others see them, from the `users` row named `alias`. Nothing else leaves. */
export const publicGolfer = (alias) => raw(`json_build_object(
  'id', ${alias}.id, 'displayName', ${alias}.display_name, 'photoUrl', ${alias}.photo_url,
  'gender', ${alias}.gender, 'handicap', ${alias}.handicap, 'level', ${alias}.level,
  'vibeTags', ${alias}.vibe_tags, 'isInstructor', ${alias}.is_instructor,
  'isShop', ${alias}.is_shop, 'shopName', ${alias}.shop_name)`);

/** What services know of the golfer they act for, besides `id`, from the `users` row `u`. */
export const viewerColumns = raw(`
  u.status, u.display_name, u.gender, u.handicap, u.level, u.vibe_tags, u.vibe_mask,
  u.availability_mask, u.home_lat, u.home_lng, u.home_country, u.radius_km, u.is_instructor,
  u.is_shop, u.payout_account_id IS NOT NULL AS has_payout_account`);

/** Any golfer in the shape of a viewer, for acting or judging on their behalf. Never a reply. */
export const findViewer = (ctx, userId) => (
  ctx.db.row(sql`SELECT u.id, ${viewerColumns} FROM users u WHERE u.id = ${userId}`)
);

export const getHomePoint = (viewer) => ({ lat: viewer.homeLat, lng: viewer.homeLng });

/** @param {string} toDo as in "host a paid event" */
export const requirePayoutAccount = (viewer, toDo) => {
  if (!viewer.hasPayoutAccount) {
    throw new ForbiddenError(`Set up a payout account before you ${toDo}.`, 'payout_account_required');
  }
};
