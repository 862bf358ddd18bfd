import sql from 'sql-template-tag';
import {
  getApproveRefusal, getDeclineRequestRefusal, getRemoveRefusal, toAction,
} from '@teeward/rules/events/refusals';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { after } from '@teeward/rules/time';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { venueIso } from '../places/venueTime.js';
import { selectParticipants } from './eventSql.js';
import { getHostedEvent } from './viewerEvents.js';

const listEntries = (ctx, event, now) => ctx.db.rows(sql`
  WITH participants AS (
    SELECT participant.* FROM events e, LATERAL (${selectParticipants(now)}) participant
    WHERE e.id = ${event.id}
  ), paid AS (
    SELECT payer_id AS user_id, sum(amount_minor) AS paid_minor FROM payments
    WHERE subject_id = ${event.id} AND purpose = 'event' AND status = 'succeeded' AND refund_owed_at IS NULL
    GROUP BY payer_id
  ), entries AS (SELECT * FROM participants FULL JOIN paid USING (user_id))
  SELECT ${publicGolfer('u')} AS "user", coalesce(entries.state, 'left') AS state,
    coalesce(entries.paid_minor, 0) AS paid_minor, h.expires_at AS hold_expires_at
  FROM entries JOIN users u ON u.id = entries.user_id
  LEFT JOIN event_attendees a ON a.event_id = ${event.id} AND a.user_id = u.id
  LEFT JOIN holds h ON h.subject_id = ${event.id} AND h.subject_type = 'event' AND h.user_id = u.id
    AND entries.state = 'held'
  WHERE ${visibleTo(event.hostId, 'u')}
  ORDER BY a.position, h.expires_at, u.id`);

const sumTakings = (ctx, eventId) => ctx.db.row(sql`
  SELECT count(*) FILTER (WHERE refund_owed_at IS NULL) AS paid_count,
    coalesce(sum(amount_minor) FILTER (WHERE refund_owed_at IS NULL), 0) AS total_minor,
    coalesce(sum(amount_minor) FILTER (WHERE refund_owed_at IS NOT NULL), 0) AS refunded_minor,
    count(*) FILTER (WHERE refund_owed_at IS NOT NULL AND status = 'succeeded') AS pending_refund_count
  FROM payments WHERE subject_id = ${eventId} AND purpose = 'event' AND succeeded_at IS NOT NULL`);

const toRosterEntry = (event, entry, now) => {
  const golferEvent = {
    ...event,
    myState: entry.user.id === event.hostId ? 'hosting' : entry.state,
    myHandicap: entry.user.handicap,
  };
  return {
    ...entry,
    holdExpiresAt: entry.holdExpiresAt && venueIso(entry.holdExpiresAt, event.timeZone),
    actions: {
      approve: toAction(getApproveRefusal(golferEvent, now)),
      decline: toAction(getDeclineRequestRefusal(golferEvent, now)),
      remove: toAction(getRemoveRefusal(golferEvent, now)),
    },
  };
};

export default async function getRoster(ctx, viewer, eventId) {
  const event = await getHostedEvent(ctx, eventId, viewer.id);
  const now = ctx.clock.now();
  const [entries, takings] = await Promise.all([
    listEntries(ctx, event, now), sumTakings(ctx, eventId),
  ]);
  return {
    golfers: entries.map((entry) => toRosterEntry(event, entry, now)),
    guests: event.guests,
    takings: {
      ...takings,
      currency: event.currency,
      availableAt: venueIso(after(event.endsAt, EARNINGS_HELD_AFTER_END), event.timeZone),
    },
  };
}
