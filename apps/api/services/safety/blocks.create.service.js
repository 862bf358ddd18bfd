import sql from 'sql-template-tag';
import { invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import applyBlockToAcademy from '../academy/academy.applyBlock.service.js';
import applyBlockToEvents from '../events/events.applyBlock.service.js';
import { unwatchHostedEvents } from '../events/watchers.js';
import { lockGolfersExclusively } from '../people/golferLocks.js';
import { getVisibleGolfer } from '../people/visibility.js';
import applyBlockToShop from '../shop/shop.applyBlock.service.js';

/** Blocks `blockedId` and ends the pair's seats, holds and unpaid purchases. Idempotent. */
export default async function createBlock(ctx, viewer, { blockedId }) {
  if (blockedId === viewer.id) throw invalidField('blockedId', "You can't block yourself.");

  await inTransaction(ctx, async (tx) => {
    lockGolfersExclusively(tx, [viewer.id, blockedId]);
    const existingBlock = await tx.db.row(sql`
      SELECT 1 FROM blocks WHERE blocker_id = ${viewer.id} AND blocked_id = ${blockedId}`);
    if (existingBlock) return;

    await getVisibleGolfer(tx, viewer.id, blockedId);
    await tx.db.run(sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${viewer.id}, ${blockedId}, ${tx.clock.now()})`);
    await unwatchHostedEvents(tx, viewer.id, blockedId);
    await unwatchHostedEvents(tx, blockedId, viewer.id);
    await applyBlockToEvents(tx, viewer.id, blockedId);
    await applyBlockToAcademy(tx, viewer.id, blockedId);
    await applyBlockToShop(tx, viewer.id, blockedId);
  });
}
