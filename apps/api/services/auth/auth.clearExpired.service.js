import sql from 'sql-template-tag';
import isDueBy from '../../lib/isDueBy.js';

export default async function clearExpired(ctx) {
  const now = ctx.clock.now();
  await ctx.db.run(sql`DELETE FROM email_codes WHERE ${isDueBy('expires_at', now)}`);
  await ctx.db.run(sql`DELETE FROM attempt_counts WHERE ${isDueBy('expires_at', now)}`);
  await ctx.db.run(sql`DELETE FROM sign_ins WHERE ${isDueBy('expires_at', new Date())}`);
}
