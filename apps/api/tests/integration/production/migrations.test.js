import { runner } from 'node-pg-migrate';
import sql, { raw } from 'sql-template-tag';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../../../dev/databases.js';
import { createDb, createPool } from '../../../lib/database.js';
import migrate, { MIGRATION_OPTIONS } from '../../../lib/migrate.js';
import createPayoutBatch from '../../../services/admin/payouts.createBatch.service.js';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import { createPaidLesson } from '../../support/academy.js';
import createEventHelpers from '../../support/events.js';
import { createSale } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, createEvent, startJoin,
} = createEventHelpers(api);

const MIGRATION_COUNT_AT_014 = 13;
// In foreign-key order.
const SOURCE_TABLES = [
  'accounts', 'users', 'payments', 'holds', 'events', 'event_attendees', 'event_invites',
  'offerings', 'sessions', 'bookings', 'payout_batches', 'payout_lines', 'earnings', 'listings',
  'conversations', 'conversation_members', 'connections',
];

const readTable = async (db, table) => {
  const rows = await db.rows(sql`SELECT to_jsonb(t) AS record FROM ${raw(table)} t ORDER BY 1`);
  return rows.map(({ record }) => record);
};

// Every chat member had an `active_at` then.
const toRecordAt014 = (record) => ({ ...record, active_at: record.active_at ?? api.clock.now() });

/** Copies the API's rows of `table`, in the columns that `targetDb` has. */
const copyTable = async (targetDb, table) => {
  const { columns } = await targetDb.row(sql`
    SELECT string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name = ${table} AND is_generated = 'NEVER'`);
  const records = JSON.stringify((await readTable(api.db, table)).map(toRecordAt014));
  await targetDb.run(sql`
    INSERT INTO ${raw(table)} (${raw(columns)}) OVERRIDING SYSTEM VALUE
    SELECT ${raw(columns)} FROM json_populate_recordset(NULL::${raw(table)}, ${records})`);
};

const createRecords = async () => {
  const event = await createEvent({ priceMinor: 9500, hostPlays: false });
  await addPlayer(event);
  await addInvitee(event);
  await startJoin(event, await api.golfer());
  await createPaidLesson(api);
  await createSale(api, 'delivered');
  const { seller, buyer } = await createSale(api, 'delivered', { quantity: 2 });
  await buyer.post('/conversations', { userId: seller.id });
  await api.connect(buyer, event.host);
  await suspendAccount(api.ctx, seller.id, 'Repeated reports.');
  await createSale(api, 'refunded');
  await createPayoutBatch(api.ctx);
};

// A charge whose purchase was refused had a void entry then.
const insertRefusedCharge = (db) => db.run(sql`
  WITH payment AS (
    INSERT INTO payments (purpose, subject_id, payer_id, payee_id, description, amount_minor, fee_minor, currency,
      status, succeeded_at, refusal_code, refund_owed_at, created_at)
    SELECT purpose, gen_random_uuid(), payer_id, payee_id, description, amount_minor, fee_minor, currency,
      'succeeded', created_at, 'unavailable', created_at, created_at
    FROM payments LIMIT 1 RETURNING *
  )
  INSERT INTO earnings (payment_id, user_id, gross_minor, fee_minor, currency, status, created_at)
  SELECT id, payee_id, amount_minor, fee_minor, currency, 'void', created_at FROM payment`);

describe('a database with records from migration 014', () => {
  let upgradedDb;

  beforeAll(async () => {
    await createRecords();
    const databaseUrl = scratchDatabaseUrl('test');
    await createDatabase(databaseUrl);
    await runner({
      ...MIGRATION_OPTIONS, databaseUrl, count: MIGRATION_COUNT_AT_014, log: () => {},
    });
    upgradedDb = createDb(createPool(databaseUrl, 1, api.ctx.log));
    for (const table of SOURCE_TABLES) await copyTable(upgradedDb, table);
    await insertRefusedCharge(upgradedDb);
    await migrate(databaseUrl, api.ctx.log);

    return () => upgradedDb.connection.end().then(() => dropDatabase(databaseUrl));
  });

  it.each([
    ['user_events', 4], ['bookings', 1], ['payout_batches', 1], ['earnings', 5], ['listings', 3],
    ['conversation_members', 6],
  ])('should upgrade to the %s that the API writes', async (table, expectedCount) => {
    const records = await readTable(upgradedDb, table);

    expect(records).toHaveLength(expectedCount);
    expect(records).toEqual(await readTable(api.db, table));
  });
});
