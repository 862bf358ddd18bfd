import sql from 'sql-template-tag';
import { inTransaction } from '../../apps/api/lib/transaction.js';

// One implicit transaction, so that dev APIs which start together take turns.
const SCHEMA = `
  SELECT pg_advisory_xact_lock(hashtext('dev'), hashtext('schema'));
  CREATE SCHEMA IF NOT EXISTS dev;
  CREATE TABLE IF NOT EXISTS dev.state (
    key text PRIMARY KEY, position bigint GENERATED ALWAYS AS IDENTITY, value json NOT NULL
  );
  CREATE TABLE IF NOT EXISTS dev.mails (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY, recipient text NOT NULL, mail json NOT NULL,
    UNIQUE (recipient, id)
  )`;

/** The stand-ins' store, in the `dev` schema: it outlives a restart and every dev API shares it. */
export default async function openStore({ db, log }) {
  await db.connection.query(SCHEMA);
  const readFrom = async (from, key) => (
    (await from.row(sql`SELECT value FROM dev.state WHERE key = ${key}`))?.value
  );

  return {
    read: (key) => readFrom(db, key),

    update: (key, change) => inTransaction({ db, log }, async (tx) => {
      await tx.db.run(sql`SELECT pg_advisory_xact_lock(hashtext('dev.state'), hashtext(${key}))`);
      const value = change(await readFrom(tx.db, key));
      await tx.db.run(sql`
        INSERT INTO dev.state (key, value) VALUES (${key}, ${JSON.stringify(value)})
        ON CONFLICT (key) DO UPDATE SET value = excluded.value`);
      return value;
    }),

    list: async (prefix) => {
      const rows = await db.rows(sql`SELECT value FROM dev.state WHERE starts_with(key, ${prefix}) ORDER BY position`);
      return rows.map(({ value }) => value);
    },
  };
}
