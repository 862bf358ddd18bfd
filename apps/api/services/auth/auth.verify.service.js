import { createAccount } from './accounts.js';
import { redeemCode } from './codes.js';

export default function verify(ctx, input) {
  return redeemCode(ctx, 'sign_up', input, (tx, passwordHash) => createAccount(tx, input.email, passwordHash));
}
