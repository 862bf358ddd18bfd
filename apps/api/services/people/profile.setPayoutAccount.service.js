import sql from 'sql-template-tag';
import getProfile from './profile.get.service.js';

export default async function setPayoutAccount(ctx, userId, { payoutAccountId }) {
  await ctx.db.run(sql`UPDATE users SET payout_account_id = ${payoutAccountId} WHERE id = ${userId}`);
  return getProfile(ctx, userId);
}
