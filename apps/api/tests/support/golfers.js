import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { photoUrlOf } from '@teeward/rules/photos';
import { createAccount } from '../../services/auth/accounts.js';
import { hashPassword } from '../../services/auth/passwords.js';
import { startSignIn } from '../../services/auth/signIns.js';
import openConversation from '../../services/messages/conversations.js';
import saveProfile from '../../services/people/profile.save.service.js';
import setFlags from '../../services/people/profile.setFlags.service.js';
import setPayoutAccount from '../../services/people/profile.setPayoutAccount.service.js';
import createHttpClient from './httpClient.js';
import { newEmail, PASSWORD, profileInput } from './profiles.js';

/** Signed in, but not yet onboarded. */
export const createSignedInAccount = async ({ ctx, url }) => {
  const email = newEmail();
  const account = await createAccount(ctx, email, await hashPassword(ctx, PASSWORD));
  const { accessToken, refreshToken } = await startSignIn(ctx, account);
  return {
    id: account.id,
    email,
    accessToken,
    refreshToken,
    ...createHttpClient(url, accessToken),
    /** The address of an upload of theirs, with no file behind it. */
    photo: async () => {
      const id = randomUUID();
      await ctx.db.run(sql`
        INSERT INTO photos (id, owner_id, created_at) VALUES (${id}, ${account.id}, ${ctx.clock.now()})`);
      return photoUrlOf(id);
    },
  };
};

export const createGolfer = async (api, {
  payout = false, isInstructor, isShop, shopName, ...overrides
} = {}) => {
  const account = await createSignedInAccount(api);
  const { displayName } = await saveProfile(api.ctx, account.id, profileInput(overrides));
  if (payout) await setPayoutAccount(api.ctx, account.id, { payoutAccountId: `acct_${randomUUID()}` });
  await setFlags(api.ctx, account.id, { isInstructor, isShop, shopName });
  return { ...account, displayName };
};

/** Gives the pair's conversation id. */
export const connectGolfers = async ({ ctx }, one, other) => {
  const id = randomUUID();
  const conversationId = await openConversation(ctx, one.id, other.id);
  await ctx.db.run(sql`
    INSERT INTO connections (id, user_id, other_id, conversation_id, created_at)
    VALUES (${id}, ${one.id}, ${other.id}, ${conversationId}, ${ctx.clock.now()}),
      (${id}, ${other.id}, ${one.id}, ${conversationId}, ${ctx.clock.now()})`);
  await ctx.db.run(sql`
    UPDATE conversation_members SET active_at = ${ctx.clock.now()} WHERE conversation_id = ${conversationId}`);
  return conversationId;
};

/** The bare block, without what blocking does to seats and holds. */
export const blockGolfer = ({ ctx }, blocker, blocked) => ctx.db.run(sql`
  INSERT INTO blocks (blocker_id, blocked_id, created_at)
  VALUES (${blocker.id}, ${blocked.id}, ${ctx.clock.now()})`);
