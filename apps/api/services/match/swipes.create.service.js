import sql from 'sql-template-tag';
import { CONNECT_REQUESTS_PER_DAY } from '@teeward/rules/match/limits';
import { before, DAY } from '@teeward/rules/time';
import { acquireLock } from '../../lib/advisoryLocks.js';
import { invalidField, RateLimitedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { lockGolfer } from '../people/golferLocks.js';
import { getVisibleGolfer } from '../people/visibility.js';
import { createConnection, findConnection } from './connections.js';

// Without it, two golfers who connect at the same instant would each miss the other's swipe.
const lockPair = (tx, oneId, otherId) => acquireLock(tx, `pair:${[oneId, otherId].sort()}`);

const hasChosen = async (tx, fromUserId, toUserId) => Boolean(await tx.db.row(sql`
  SELECT 1 FROM swipes
  WHERE from_user_id = ${fromUserId} AND to_user_id = ${toUserId} AND action = 'connect'`));

const tellOnce = async (tx, viewer, toUserId) => {
  const now = tx.clock.now();
  const isNews = await tx.db.run(sql`
    UPDATE swipes SET told_at = ${now}
    WHERE from_user_id = ${viewer.id} AND to_user_id = ${toUserId} AND told_at IS NULL`);
  if (!isNews) return;

  const { count } = await tx.db.row(sql`
    SELECT count(*) FROM swipes WHERE from_user_id = ${viewer.id} AND told_at > ${before(now, DAY)}`);
  if (count > CONNECT_REQUESTS_PER_DAY) {
    throw new RateLimitedError(`You can ask ${CONNECT_REQUESTS_PER_DAY} golfers a day to connect. Try again tomorrow.`);
  }
  await notify(tx, [toUserId], {
    kind: 'match',
    title: `${viewer.displayName} wants to connect`,
    body: 'Connect back to chat and invite each other to rounds.',
    subject: { type: 'user', id: viewer.id },
    actorId: viewer.id,
  });
};

/** Gives the connection when both golfers have chosen each other, and otherwise null. */
export default function createSwipe(ctx, viewer, { toUserId, action, fromProfile = false }) {
  if (toUserId === viewer.id) throw invalidField('toUserId', 'Choose a golfer other than yourself.');
  return inTransaction(ctx, async (tx) => {
    lockGolfer(tx, viewer.id);
    lockPair(tx, viewer.id, toUserId);
    await getVisibleGolfer(tx, viewer.id, toUserId);
    const connection = await findConnection(tx, viewer.id, toUserId);
    if (connection) return connection;

    await tx.db.run(sql`
      INSERT INTO swipes (from_user_id, to_user_id, action, created_at)
      VALUES (${viewer.id}, ${toUserId}, ${action}, ${tx.clock.now()})
      ON CONFLICT (from_user_id, to_user_id) DO UPDATE SET action = excluded.action, created_at = excluded.created_at`);
    if (action === 'pass') return null;
    if (await hasChosen(tx, toUserId, viewer.id)) return createConnection(tx, viewer, toUserId);
    if (fromProfile) await tellOnce(tx, viewer, toUserId);
    return null;
  });
}
