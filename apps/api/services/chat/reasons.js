import sql from 'sql-template-tag';
import { isEventVisible, joinGolfer } from '../events/eventSql.js';

const cameToEventOf = (hostId, userId) => sql`EXISTS (
  SELECT FROM user_events WHERE user_id = ${userId} AND host_id = ${hostId}
    AND state IN ('requested', 'declined', 'waitlisted', 'going', 'left', 'removed'))`;

const hasBookedWith = (instructorId, userId) => sql`EXISTS (
  SELECT FROM bookings WHERE user_id = ${userId} AND session_instructor_id = ${instructorId})`;

const hasPriorInteraction = async (ctx, viewerId, otherId) => {
  const [userA, userB] = [viewerId, otherId].sort();
  return Boolean(await ctx.db.row(sql`
    SELECT 1 WHERE EXISTS (SELECT FROM conversations WHERE user_a = ${userA} AND user_b = ${userB})
      OR EXISTS (SELECT FROM listings WHERE seller_id = ${otherId} AND status IN ('active', 'sold_out'))
      OR EXISTS (SELECT FROM orders WHERE buyer_id = ${viewerId} AND seller_id = ${otherId})
      OR EXISTS (SELECT FROM orders WHERE buyer_id = ${otherId} AND seller_id = ${viewerId} AND paid_at IS NOT NULL)
      OR ${hasBookedWith(viewerId, otherId)} OR ${hasBookedWith(otherId, viewerId)}
      OR ${cameToEventOf(viewerId, otherId)} OR ${cameToEventOf(otherId, viewerId)}`));
};

const hostsVisibleEvent = async (ctx, viewer, hostId) => {
  const now = ctx.clock.now();
  return Boolean(await ctx.db.row(sql`
    SELECT 1 FROM (
      SELECT id FROM events WHERE host_id = ${hostId} AND visibility = 'public' AND ends_at > ${now}
      UNION ALL SELECT event_id FROM user_events WHERE user_id = ${viewer.id} AND host_id = ${hostId} AND ends_at > ${now}
    ) candidate WHERE (
      SELECT ${isEventVisible(viewer.id)} FROM events e ${joinGolfer(viewer.id, now)} WHERE e.id = candidate.id
    ) LIMIT 1`));
};

/**
 * Nobody is messaged out of the blue: either the two have dealt with each other, or the other
 * golfer has put something in front of the viewer that invites questions.
 */
export default async function hasReasonToMessage(ctx, viewer, otherId) {
  return await hasPriorInteraction(ctx, viewer.id, otherId)
    || hostsVisibleEvent(ctx, viewer, otherId);
}
