import jwt from 'jsonwebtoken';

/** Returns an expired access token for the sign-in of `golfer`. Tokens ignore the test clock. */
export default function createExpiredToken({ ctx }, golfer) {
  const { sid, sub } = jwt.decode(golfer.accessToken);
  return jwt.sign({ sid, sub }, ctx.config.secretKey, { expiresIn: -1 });
}
