import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import getProfile from './profile.get.service.js';

/** Verifies a golfer as an instructor or a pro shop. A flag that is left out stays as it is. */
export default async function setFlags(ctx, userId, flags) {
  const { isInstructor = null, isShop = null, shopName = null } = flags;
  const found = await ctx.db.run(sql`
    UPDATE users SET
      is_instructor = coalesce(${isInstructor}, is_instructor),
      is_shop = coalesce(${isShop}, is_shop),
      shop_name = CASE WHEN coalesce(${isShop}, is_shop) THEN coalesce(${shopName}, shop_name) END
    WHERE id = ${userId} AND status <> 'deleted'`);
  if (!found) throw new NotFoundError('golfer');
  return getProfile(ctx, userId);
}
