import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { inTransaction } from '../../lib/transaction.js';
import getOffering from './offerings.get.service.js';
import { lockInstructor, requirePayoutForPrice, toOfferingColumns } from './offerings.js';

export default async function createOffering(ctx, viewer, input) {
  const id = input.id ?? randomUUID();
  await inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'offerings', ownerColumn: 'instructor_id', id: input.id, ownerId: viewer.id,
    });
    if (isRepeat) return;

    await lockInstructor(tx, viewer);
    const offering = {
      ...await toOfferingColumns(input),
      id,
      instructorId: viewer.id,
      currency: tx.config.currency,
      createdAt: tx.clock.now(),
    };
    requirePayoutForPrice(viewer, offering);
    await tx.db.run(sql`INSERT INTO offerings ${insertValues(offering)}`);
  });
  return getOffering(ctx, viewer, id);
}
