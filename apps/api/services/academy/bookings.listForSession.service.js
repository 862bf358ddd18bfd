import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { requireOwnOffering } from './offerings.js';

const oldestFirst = keyset('ASC', [['b.created_at', 'createdAt', 'timestamptz'], ['b.id', 'id', 'uuid']]);

/** Lists a session's confirmed bookings. A blocked student is included until the session ends. */
export default async function listSessionBookings(ctx, viewer, { offeringId, sessionId }, query) {
  await requireOwnOffering(ctx, viewer, offeringId);
  const isVisible = visibleTo(viewer.id, 'u');
  const { rows, pagination } = await fetchPage(ctx, oldestFirst, query, sql`
    SELECT b.id, b.state, b.created_at, ${publicGolfer('u')} AS "user", ${isVisible} AS can_message,
      coalesce(p.amount_minor, 0) AS total_minor
    FROM sessions s
    JOIN bookings b ON b.session_id = s.id AND b.state = 'confirmed'
    JOIN users u ON u.id = b.user_id AND u.status = 'active'
    LEFT JOIN payments p ON p.id = b.payment_id
    WHERE s.id = ${sessionId} AND s.offering_id = ${offeringId}
      AND (s.ends_at > ${ctx.clock.now()} OR ${isVisible})`);
  return { bookings: rows, pagination };
}
