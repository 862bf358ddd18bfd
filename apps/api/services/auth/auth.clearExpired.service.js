import sql from 'sql-template-tag';

export default async function clearExpired(ctx) {
  const now = ctx.clock.now();
  await ctx.db.run(sql`DELETE FROM email_codes WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`DELETE FROM attempt_counts WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`DELETE FROM sign_ins WHERE expires_at <= ${new Date()}`);
}
