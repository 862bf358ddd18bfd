import jwt from 'jsonwebtoken';
import { ACCESS_TOKEN_LIFETIME } from '@teeward/rules/accounts/limits';
import { SECOND } from '@teeward/rules/time';
import { UnauthenticatedError } from '../../lib/errors.js';

const algorithm = 'HS256';

export const issueAccessToken = (ctx, signIn) => jwt.sign(
  { sid: signIn.id },
  ctx.config.secretKey,
  { algorithm, subject: signIn.accountId, expiresIn: ACCESS_TOKEN_LIFETIME / SECOND },
);

/** Gives the id of the sign-in that the token belongs to. */
export const readAccessToken = (ctx, token) => {
  try {
    return jwt.verify(token, ctx.config.secretKey, { algorithms: [algorithm] }).sid;
  } catch {
    throw new UnauthenticatedError();
  }
};
