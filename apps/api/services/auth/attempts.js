import sql from 'sql-template-tag';
import { countOf } from '@teeward/rules/text';
import { after, MINUTE } from '@teeward/rules/time';
import { RateLimitedError } from '../../lib/errors.js';

/** Counts before the attempt is judged, so that parallel guesses cannot slip under the limit. */
export const countAttempt = async (ctx, key, { max, per }) => {
  const now = ctx.clock.now();
  const { attempts, expiresAt } = await ctx.db.row(sql`
    INSERT INTO attempt_counts AS c (key, attempts, expires_at) VALUES (${key}, 1, ${after(now, per)})
    ON CONFLICT (key) DO UPDATE SET
      attempts = CASE WHEN c.expires_at > ${now} THEN c.attempts + 1 ELSE 1 END,
      expires_at = CASE WHEN c.expires_at > ${now} THEN c.expires_at ELSE excluded.expires_at END
    RETURNING attempts, expires_at`);
  if (attempts > max) {
    const wait = countOf(Math.ceil((expiresAt - now) / MINUTE), 'minute');
    throw new RateLimitedError(`Too many tries. Try again in ${wait}.`);
  }
};

export const clearAttempts = (ctx, key) => (
  ctx.db.run(sql`DELETE FROM attempt_counts WHERE key = ${key}`)
);
