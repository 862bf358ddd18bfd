import sql, { raw } from 'sql-template-tag';
import getGroupFit from '@teeward/rules/events/fit';
import { ANNOUNCEMENTS_SHOWN } from '@teeward/rules/events/limits';
import { getLeaveTerms, formatRefundTerms } from '@teeward/rules/events/refunds';
import { getEventActions } from '@teeward/rules/events/refusals';
import { needsApproval } from '@teeward/rules/events/viewerEvent';
import { getOwnPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import { getHomePoint, publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { venueIso } from '../places/venueTime.js';
import { IS_HOST_OR_GOING, joinGolfer } from './eventSql.js';
import { REQUEST_COUNT, SUMMARY_COLUMNS, toEventSummary } from './eventSummary.js';
import { getShareUrl } from './eventText.js';
import { requireVisible, selectViewerColumns } from './viewerEvents.js';

const selectDetail = (viewerId, eventId, now) => sql`
  SELECT ${SUMMARY_COLUMNS}, e.host_id, e.description, e.host_plays, e.guests, e.cancel_reason,
    e.nearby_alerted_at, ${selectViewerColumns(viewerId, now)}, ${publicGolfer('host')} AS host,
    ${REQUEST_COUNT} AS request_count, i.id AS invite_id, i.state AS invite_state,
    to_json(ARRAY(
      SELECT json_build_object('golfer', ${publicGolfer('u')}, 'isConnection', EXISTS (
        SELECT FROM connections WHERE user_id = ${viewerId} AND other_id = u.id))
      FROM event_attendees player JOIN users u ON u.id = player.user_id
      WHERE player.event_id = e.id AND player.state = 'going' AND ${visibleTo(viewerId, 'u')}
      ORDER BY player.position
    )) AS players,
    (SELECT ${publicGolfer('u')} FROM users u
      WHERE u.id = i.from_user_id AND ${visibleTo(viewerId, 'u')}) AS inviter,
    waitlist.count AS waitlist_count, waitlist.position AS waitlist_position,
    (SELECT p.id FROM payments p
      WHERE p.subject_id = e.id AND p.payer_id = ${viewerId} AND p.purpose = 'event'
        AND (p.closed_at IS NULL OR p.pending_since IS NOT NULL OR p.succeeded_at IS NOT NULL)
      ORDER BY p.succeeded_at DESC NULLS FIRST, p.id = a.payment_id DESC LIMIT 1) AS latest_payment_id,
    a.state = 'left' AND EXISTS (
      SELECT FROM event_late_leaves WHERE payment_id = a.payment_id) AS is_late_leaver,
    to_json(ARRAY(
      SELECT json_build_object('id', id, 'text', text, 'createdAt', created_at) FROM event_announcements
      WHERE event_id = e.id AND ${IS_HOST_OR_GOING}
      ORDER BY position DESC LIMIT ${raw(String(ANNOUNCEMENTS_SHOWN))}
    )) AS announcements
  FROM events e ${joinGolfer(viewerId, now)}
  CROSS JOIN LATERAL (
    SELECT count(*), count(*) FILTER (WHERE position <= a.position) AS position
    FROM event_attendees WHERE event_id = e.id AND state = 'waitlisted'
  ) waitlist
  WHERE e.id = ${eventId}`;

export default async function getEvent(ctx, viewer, eventId, { includeHidden = false } = {}) {
  const now = ctx.clock.now();
  const row = await ctx.db.row(selectDetail(viewer.id, eventId, now));
  if (!includeHidden) requireVisible(row);
  const payment = row.latestPaymentId && await getOwnPayment(ctx, viewer.id, row.latestPaymentId);
  const players = row.players.map(({ golfer, isConnection }) => ({ isConnection, ...golfer }));
  const leaveTerms = getLeaveTerms(row, now);
  const toVenueIso = (instant) => venueIso(new Date(instant), row.timeZone);

  // Object.assign, because V8 is slow to add this many properties after a spread.
  return Object.assign(toEventSummary(row, getHomePoint(viewer), now), {
    players,
    description: row.description,
    hostPlays: row.hostPlays,
    guests: row.guests,
    sameGenderOnly: row.genderLimit !== null,
    cancelReason: row.cancelReason,
    shareUrl: getShareUrl(ctx, row),
    fit: getGroupFit(row, players, viewer),
    needsApproval: needsApproval(row),
    invite: row.inviteId && { id: row.inviteId, state: row.inviteState, from: row.inviter },
    waitlistCount: row.waitlistCount,
    waitlistPosition: row.myState === 'waitlisted' ? row.waitlistPosition : null,
    payment: payment && paymentView(payment),
    refundIfSeatTaken: Boolean(row.isLateLeaver),
    refundTerms: formatRefundTerms(row, now),
    leaveTerms: leaveTerms && {
      ...leaveTerms, fullRefundUntil: toVenueIso(leaveTerms.fullRefundUntil),
    },
    announcements: row.announcements.map((announcement) => ({
      ...announcement, createdAt: toVenueIso(announcement.createdAt),
    })),
    actions: getEventActions(row, now),
  });
}
