import { findAccount } from './accounts.js';
import { countCodeRequest, mailCode } from './codes.js';

/** Only the mailbox's owner learns whether the address already has an account. */
export default async function signUp(ctx, { email }) {
  await countCodeRequest(ctx, email);
  if (!await findAccount(ctx, email)) return mailCode(ctx, email, 'sign_up');
  return ctx.jobs.enqueue(ctx, 'mail', [{
    to: email,
    subject: 'You already have a Teeward account',
    text: 'Someone asked to create a Teeward account with this address, which already has one. Sign in, or choose "Forgot password?" in the app. If it wasn\'t you, you can ignore this e-mail.',
  }]);
}
