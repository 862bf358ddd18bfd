import sql from 'sql-template-tag';
import { MINUTE } from '@teeward/rules/time';
import findViolations from '../../apps/api/tests/support/audit.js';
import findModelViolations from '../../apps/api/tests/support/simulation/findModelViolations.js';
import retryUntil from './retryUntil.js';

/** Waits for the nodes' own sweep and workers to finish every payment, refund and mail. */
export const waitForBackgroundWork = ({ db }) => retryUntil('the background work', 5 * MINUTE, async () => (
  !await db.row(sql`
    SELECT 1 FROM payments WHERE pending_since IS NOT NULL
    UNION ALL SELECT 1 FROM pgboss.job WHERE state < 'completed' LIMIT 1`)
));

/** Compares the mails received with the notifications that should each have sent one. */
const findLostMails = async ({ ctx, mails }, emailsById) => {
  const receivedCounts = new Map();
  for (const { to, subject } of mails) {
    receivedCounts.set(`${to} ${subject}`, (receivedCounts.get(`${to} ${subject}`) ?? 0) + 1);
  }
  const expected = await ctx.db.rows(sql`
    SELECT user_id, title, count(*) FROM notifications WHERE kind IN ('seat', 'plan', 'money') GROUP BY user_id, title`);
  return expected
    .map(({ userId, title, count }) => ({ key: `${emailsById.get(userId)} ${title}`, count }))
    .filter(({ key, count }) => (receivedCounts.get(key) ?? 0) < count)
    .map(({ key }) => key);
};

const findLostMessages = async ({ db }, messageIds) => {
  const rows = await db.rows(sql`SELECT unnest(${messageIds}::uuid[]) AS id EXCEPT SELECT id FROM messages`);
  return rows.map(({ id }) => id);
};

export const findSoakViolations = async (deployment, clients, simulation) => [
  ...await findViolations(deployment.ctx, simulation.gateway),
  ...await findModelViolations(deployment.ctx, simulation),
  { name: 'lost_mail', ids: await findLostMails(deployment, clients.emailsById) },
  { name: 'lost_message', ids: await findLostMessages(deployment.ctx, clients.acknowledgedMessageIds) },
  { name: 'internal_error', ids: clients.internalErrors },
  { name: 'node_crash', ids: deployment.crashedNodeIndexes },
].filter(({ ids }) => ids.length > 0);

export const collectFigures = async ({ processor, mails, loggedErrors }, clients) => {
  const intents = await processor.gateway.intents();
  const countIntents = (...statuses) => (
    intents.filter(({ status }) => statuses.includes(status)).length
  );
  return {
    'Requests that needed a retry': clients.counts.retriedRequests,
    Charges: countIntents('succeeded', 'refunded'),
    Refunds: countIntents('refunded'),
    'Mails received': mails.length,
    'Messages acknowledged': clients.acknowledgedMessageIds.length,
    'Deadlocks inside the nodes': loggedErrors.filter(({ err }) => err.code === '40P01').length,
  };
};
