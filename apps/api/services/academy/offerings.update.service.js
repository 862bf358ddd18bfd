import sql from 'sql-template-tag';
import { assignments } from '../../lib/columns.js';
import { invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import getOffering from './offerings.get.service.js';
import { lockOwnOffering, requirePayoutForPrice, toOfferingColumns } from './offerings.js';
import announcePlanChange from './planChanges.js';
import { lockUpcomingSessions } from './sessions.js';

const VENUE_FIELDS = ['venueName', 'venueAddress', 'lat', 'lng'];

// Sessions are displayed in the offering's time zone, so changing it would shift their local times.
const requireNoSessions = async (tx, offeringId) => {
  const session = await tx.db.row(sql`
    SELECT 1 FROM sessions WHERE offering_id = ${offeringId} AND cancelled_at IS NULL LIMIT 1`);
  if (session) throw invalidField('lat', 'That place is in another time zone. Create a new offering for it.');
};

export default async function updateOffering(ctx, viewer, offeringId, changes) {
  await inTransaction(ctx, async (tx) => {
    const current = await lockOwnOffering(tx, viewer, offeringId);
    const updated = await toOfferingColumns({ ...current, ...changes });
    requirePayoutForPrice(viewer, updated);
    if (updated.timeZone !== current.timeZone) await requireNoSessions(tx, offeringId);
    await tx.db.run(sql`UPDATE offerings SET ${assignments(updated)} WHERE id = ${offeringId}`);

    if (VENUE_FIELDS.every((field) => updated[field] === current[field])) return;
    for (const session of await lockUpcomingSessions(tx, sql`o.id = ${offeringId}`)) {
      await announcePlanChange(tx, session, 'New venue');
    }
  });
  return getOffering(ctx, viewer, offeringId);
}
