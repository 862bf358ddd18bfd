import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sql from 'sql-template-tag';
import {
  beforeAll, describe, expect, it, onTestFinished,
} from 'vitest';
import { HOUR } from '@teeward/rules/time';
import { createDb } from '../../../lib/database.js';
import createPayoutBatch from '../../../services/admin/payouts.createBatch.service.js';
import { CHECKS } from '../../../services/audit/audit.run.service.js';
import { createHeldLesson, createPaidLesson } from '../../support/academy.js';
import findViolations from '../../support/audit.js';
import createEventHelpers from '../../support/events.js';
import { REQUIRED_SETTINGS } from '../../support/settings.js';
import { createSale } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent, addPlayer, startJoin } = createEventHelpers(api);

beforeAll(async () => {
  const event = await createEvent({ capacity: 4, startsIn: 5 * HOUR });
  await addPlayer(event);
  await event.host.patch(event.path, { priceMinor: 4000 }).expect(200);
  await api.advance(HOUR);
  await addPlayer(event);
  const lateLeaver = await addPlayer(event);
  await lateLeaver.post(`${event.path}/leave`).expect(200);
  await startJoin(event, await api.golfer());

  await createPaidLesson(api);
  await createHeldLesson(api);
  for (const status of ['pending_payment', 'paid', 'refunded', 'delivered']) await createSale(api, status);
  await createPayoutBatch(api.ctx);
  await api.advance();
});

/** Returns a context whose changes are rolled back when the test ends. */
const beginScratchTransaction = async () => {
  const client = await api.db.connection.connect();
  onTestFinished(() => client.query('ROLLBACK').then(() => client.release()));
  await client.query('BEGIN');
  return { ...api.ctx, db: createDb(client) };
};

const listViolationNames = async (ctx, gateway = api.gateway) => (
  (await findViolations(ctx, gateway)).map(({ name }) => name)
);

const DATABASE_FAULTS = [
  ['event_oversold', 'UPDATE events SET capacity = 3'],
  ['event_oversold', "UPDATE event_attendees SET state = 'going'"],
  ['lesson_oversold', "UPDATE holds SET qty = 2 WHERE subject_type = 'session'"],
  ['lesson_oversold', 'UPDATE sessions SET seats_taken = 0'],
  ['listing_oversold', "UPDATE holds SET qty = 2 WHERE subject_type = 'listing'"],
  ['listing_oversold', "UPDATE orders SET qty = 2, item_minor = 5000 WHERE status = 'paid'"],
  ['hold_without_checkout', "UPDATE payments SET closed_at = created_at WHERE status = 'created'"],
  ['payment_without_purchase', 'UPDATE events SET cancelled_at = created_at'],
  ['payment_without_purchase', 'DELETE FROM event_late_leaves'],
  ['payment_without_purchase', 'UPDATE sessions SET cancelled_at = created_at'],
  ['payment_without_purchase', "UPDATE orders SET status = 'refunded' WHERE status = 'paid'"],
  ['seat_without_payment', 'UPDATE events SET price_changed_at = NULL'],
  ['seat_without_payment', 'UPDATE events SET price_minor = 5000'],
  ['booking_without_payment', `UPDATE bookings SET state = 'confirmed'; UPDATE sessions SET seats_taken = 1;
    DELETE FROM holds WHERE subject_type = 'session'`],
  ['order_without_payment', "UPDATE orders SET status = 'paid' WHERE status = 'refunded'; UPDATE listings SET sold_quantity = 1"],
  ['earnings_mismatch', "UPDATE earnings SET fee_minor = 1 WHERE status = 'held'"],
  ['earnings_mismatch', "UPDATE earnings SET status = 'held' WHERE status = 'void'"],
  ['earnings_mismatch', "DELETE FROM earnings WHERE status = 'held'"],
  ['payout_mismatch', 'UPDATE payout_lines SET net_minor = net_minor + 1'],
  ['payout_mismatch', 'DELETE FROM payout_lines'],
];

describe('the audit', () => {
  it('should pass free, paid, held, forfeited and refunded purchases', async () => {
    expect(await findViolations(api.ctx, api.gateway)).toEqual([]);
  });

  it.each(DATABASE_FAULTS)('should report only %s after %s', async (name, statement) => {
    const ctx = await beginScratchTransaction();
    await ctx.db.connection.query(statement);

    expect(await listViolationNames(ctx)).toEqual([name]);
  });

  it('should have a planted fault for every check', () => {
    const testedNames = new Set(DATABASE_FAULTS.map(([name]) => name));

    expect([...testedNames]).toEqual(CHECKS.map(({ name }) => name));
  });
});

describe("the comparison with the gateway's record", () => {
  const replaceStatus = (from, status) => (intent) => (
    intent.status === from ? { ...intent, status } : intent
  );

  it.each([
    ['orphaned_charge', (intent) => [intent, { ...intent, intentId: `${intent.intentId}_duplicate` }]],
    ['missing_charge', replaceStatus('succeeded', 'failed')],
    ['lost_refund', replaceStatus('refunded', 'succeeded')],
    ['unrecorded_refund', replaceStatus('succeeded', 'refunded')],
  ])('should report %s', async (name, alterIntent) => {
    const gateway = { intents: async () => (await api.gateway.intents()).flatMap(alterIntent) };

    expect(await listViolationNames(api.ctx, gateway)).toEqual([name]);
  });
});

describe('npm run audit', () => {
  const runAuditCommand = () => promisify(execFile)('npm', ['run', '--silent', 'audit'], {
    env: { ...process.env, ...REQUIRED_SETTINGS, DATABASE_URL: api.ctx.config.databaseUrl },
  });

  it('should print the totals', async () => {
    expect((await runAuditCommand()).stdout.split('\n')).toEqual([
      'Paid and not refunded: $400.00', 'Earnings: $384.00', 'Fees: $16.00', 'Refunds owed: 0',
      'Payments awaiting the gateway: 0', 'All 10 checks passed.', '',
    ]);
  });

  it('should exit with 1 and list the ids at fault', async () => {
    const { batchId } = await api.db.row(sql`UPDATE payout_lines SET net_minor = net_minor + 1 RETURNING batch_id`);
    onTestFinished(() => api.db.run(sql`UPDATE payout_lines SET net_minor = net_minor - 1`));

    await expect(runAuditCommand()).rejects.toMatchObject({
      code: 1, stderr: expect.stringMatching(`FAILED payout_mismatch: .+\n  ${batchId}`),
    });
  });
});
