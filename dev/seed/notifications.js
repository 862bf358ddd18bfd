import sql from 'sql-template-tag';
import { before, DAY } from '@teeward/rules/time';
import { LOGINS } from '../logins.js';

const MAX_UNREAD_AGE = 2 * DAY;

/**
 * Sorts the test logins' notifications by date and marks the old ones read. The areas are seeded
 * one after another, so the insertion order is not chronological.
 */
export default async function ageNotifications({ ctx, golfers }) {
  const userIds = LOGINS.map(({ key }) => golfers[key].id);
  const readBefore = before(ctx.clock.now(), MAX_UNREAD_AGE);
  const notifications = await ctx.db.rows(sql`
    SELECT id FROM notifications WHERE user_id = ANY(${userIds}) ORDER BY created_at`);
  for (const { id } of notifications) {
    await ctx.db.run(sql`
      UPDATE notifications
      SET position = DEFAULT, read_at = CASE WHEN created_at < ${readBefore} THEN created_at ELSE read_at END
      WHERE id = ${id}`);
  }
}
