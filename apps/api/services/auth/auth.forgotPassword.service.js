import { findAccount } from './accounts.js';
import { countCodeRequest, mailCode } from './codes.js';

export default async function forgotPassword(ctx, { email }) {
  await countCodeRequest(ctx, email);
  if (await findAccount(ctx, email)) await mailCode(ctx, email, 'reset');
}
