import sql, { empty } from 'sql-template-tag';
import { findViewerEvent } from './viewerEvents.js';

/**
 * Locks, in id order, the events that `userId` hosts or takes part in and that are neither started
 * nor cancelled, and returns them as ViewerEvents. `hostId` restricts them to one host.
 */
export default async function lockUpcomingEvents(tx, userId, hostId) {
  const now = tx.clock.now();
  const rows = await tx.db.rows(sql`
    SELECT id FROM events WHERE id = ANY(ARRAY(
      SELECT event_id FROM user_events
      WHERE user_id = ${userId} AND state IN ('hosting', 'going', 'held', 'requested', 'waitlisted')
        AND NOT is_cancelled AND starts_at > ${now} ${hostId ? sql`AND host_id = ${hostId}` : empty}
    )) AND cancelled_at IS NULL AND starts_at > ${now}
    ORDER BY id FOR NO KEY UPDATE`);
  const events = [];
  for (const { id } of rows) events.push(await findViewerEvent(tx, id, userId));
  return events;
}
