import sql from 'sql-template-tag';
import { availabilityGrid } from '@teeward/rules/golfers/availability';

/** A golfer's own profile, or null before onboarding. */
export default async function getProfile(ctx, userId) {
  const row = await ctx.db.row(sql`
    SELECT u.id, a.email, u.display_name, u.photo_url, u.gender, u.birth_year, u.handicap, u.level,
      u.vibe_tags, u.availability_mask, u.home_lat, u.home_lng, u.home_label, u.home_country,
      u.radius_km, u.own_gender_only, u.is_instructor, u.is_shop, u.shop_name, u.payout_account_id,
      u.status, u.created_at
    FROM users u JOIN accounts a ON a.id = u.id WHERE u.id = ${userId}`);
  if (!row) return null;
  const { availabilityMask, ...profile } = row;
  return { availability: availabilityGrid(availabilityMask), ...profile };
}
