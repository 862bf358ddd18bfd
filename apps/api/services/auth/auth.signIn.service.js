import { UnauthenticatedError } from '../../lib/errors.js';
import { findAccount } from './accounts.js';
import { guessesKey, isRightPassword } from './passwords.js';
import { startSignIn } from './signIns.js';

export default async function signIn(ctx, { email, password }) {
  const account = await findAccount(ctx, email);
  if (!await isRightPassword(ctx, guessesKey(email), password, account?.passwordHash)) {
    throw new UnauthenticatedError("That e-mail and password don't match.");
  }
  return startSignIn(ctx, account);
}
