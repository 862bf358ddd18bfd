import sql from 'sql-template-tag';

export const findAccount = (ctx, email) => (
  ctx.db.row(sql`SELECT id, password_hash FROM accounts WHERE email = ${email}`)
);

/** Gives null when the address is taken. */
export const createAccount = (ctx, email, passwordHash) => ctx.db.row(sql`
  INSERT INTO accounts (email, password_hash, created_at)
  VALUES (${email}, ${passwordHash}, ${ctx.clock.now()})
  ON CONFLICT DO NOTHING
  RETURNING id, password_hash`);
