import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { inTransaction } from '../../lib/transaction.js';
import { readVenueTime } from '../places/venueTime.js';
import { lockOwnOffering } from './offerings.js';
import { requireFreeSlot, toTimeColumns } from './schedule.js';
import getOwnSession from './sessions.get.service.js';

export default async function createSession(ctx, viewer, offeringId, input) {
  const id = input.id ?? randomUUID();
  await inTransaction(ctx, async (tx) => {
    const { timeZone } = await lockOwnOffering(tx, viewer, offeringId);
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'sessions', ownerColumn: 'offering_id', id: input.id, ownerId: offeringId,
    });
    if (isRepeat) return;

    const session = {
      id,
      offeringId,
      ...toTimeColumns(readVenueTime(input.startsAt, timeZone, 'startsAt'), input.durationMin),
      seats: input.seats,
      createdAt: tx.clock.now(),
    };
    await requireFreeSlot(tx, session);
    await tx.db.run(sql`INSERT INTO sessions ${insertValues(session)}`);
  });
  return getOwnSession(ctx, viewer, id);
}
