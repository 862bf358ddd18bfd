import { DateTime } from 'luxon';
import sql, { raw } from 'sql-template-tag';
import { NEARBY_ALERTS_PER_DAY, NEARBY_ALERTS_PER_EVENT } from '@teeward/rules/events/limits';
import { getDayPartIndex } from '@teeward/rules/events/plan';
import { getFindPlayersRefusal } from '@teeward/rules/events/refusals';
import { getSpotsLeft } from '@teeward/rules/events/viewerEvent';
import { slotBit } from '@teeward/rules/golfers/availability';
import { RADIUS_KM } from '@teeward/rules/golfers/limits';
import { formatPrice } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import { before, DAY } from '@teeward/rules/time';
import { inTransaction } from '../../lib/transaction.js';
import { scoreSql } from '../match/scoreSql.js';
import { visibleTo } from '../people/visibility.js';
import { getSearchArea, toStripRelation } from '../places/searchArea.js';
import getEvent from './events.get.service.js';
import { isEligible } from './eventSql.js';
import { formatTimeAndVenue } from './eventText.js';
import { HOST_OR_GOING_STATES, isUnfinishedAt } from './ownEvents.js';
import { notifyAboutEvent } from './recipients.js';
import { lockForAction } from './viewerEvents.js';

const DAILY_LIMIT = raw(String(NEARBY_ALERTS_PER_DAY));

const isUnderDailyLimit = (now) => sql`(alerts.sent_at[${DAILY_LIMIT}] > ${before(now, DAY)}) IS NOT TRUE`;

const getAvailabilityBit = (event) => {
  const { weekday, hour } = DateTime.fromJSDate(event.startsAt, { zone: event.timeZone });
  return slotBit(weekday - 1, getDayPartIndex(hour));
};

const selectRankedGolfers = (event, host) => {
  const area = getSearchArea(event, RADIUS_KM.max);
  return sql`
    SELECT u.id, u.status, ${scoreSql(host)} AS score FROM events e
    CROSS JOIN ${toStripRelation(area)}
    CROSS JOIN LATERAL (
      SELECT * FROM users
      WHERE home_band = strip.band AND home_lng BETWEEN strip.west AND strip.east AND 'nearby' <> ALL (muted_kinds)
      OFFSET 0 -- Keeps each strip a range scan of the index.
    ) u
    WHERE e.id = ${event.id}
      AND u.home_x * ${area.x} + u.home_y * ${area.y} + u.home_z * ${area.z} >= u.radius_cosine
      AND u.availability_mask & ${getAvailabilityBit(event)} <> 0
      AND ${isEligible('u')}
      AND u.id NOT IN (
        SELECT ${host.id}::uuid
        UNION ALL SELECT user_id FROM event_attendees WHERE event_id = ${event.id}
        UNION ALL SELECT to_user_id FROM event_invites WHERE event_id = ${event.id}
        UNION ALL SELECT user_id FROM holds WHERE subject_id = ${event.id})
    ORDER BY score DESC, u.id OFFSET 0`;
};

// OFFSET 0 and IS TRUE stop the planner from turning these per-golfer lookups into joins, so they
// run in score order and stop at LIMIT.
const selectBestMatches = (event, host, now) => sql`
  SELECT u.id FROM (${selectRankedGolfers(event, host)}) u
  WHERE (${visibleTo(host.id, 'u')}
    AND (SELECT ${isUnderDailyLimit(now)} FROM nearby_alerts alerts WHERE user_id = u.id) IS NOT FALSE
    AND NOT EXISTS (
      SELECT FROM user_events own JOIN event_attendees a USING (event_id, user_id)
      WHERE own.user_id = u.id AND own.state = ANY(${HOST_OR_GOING_STATES})
        AND ${isUnfinishedAt(event.startsAt)} AND own.starts_at < ${event.endsAt} AND a.state = 'going' OFFSET 0)
  ) IS TRUE
  ORDER BY u.score DESC, u.id LIMIT ${raw(String(NEARBY_ALERTS_PER_EVENT))}`;

// ON CONFLICT rechecks the daily limit under the row lock, so concurrent hosts cannot exceed it.
const recordAlerts = (tx, event, host, now) => tx.db.rows(sql`
  INSERT INTO nearby_alerts AS alerts (user_id, sent_at)
  SELECT id, ARRAY[${now}::timestamptz] FROM (${selectBestMatches(event, host, now)}) best ORDER BY id
  ON CONFLICT (user_id) DO UPDATE SET sent_at = (excluded.sent_at || alerts.sent_at)[1:${DAILY_LIMIT}]
    WHERE ${isUnderDailyLimit(now)}
  RETURNING user_id`);

/** "Find a fourth": notifies the best-matching nearby golfers of an open seat. */
export default async function findPlayers(ctx, viewer, eventId) {
  const alertedCount = await inTransaction(ctx, async (tx) => {
    const event = await lockForAction(tx, eventId, viewer.id, getFindPlayersRefusal);
    const now = tx.clock.now();
    const alerts = await recordAlerts(tx, event, viewer, now);
    if (alerts.length === 0) return 0;

    await tx.db.run(sql`UPDATE events SET nearby_alerted_at = ${now} WHERE id = ${eventId}`);
    await notifyAboutEvent(tx, event, alerts.map(({ userId }) => userId), {
      kind: 'nearby',
      title: `${countOf(getSpotsLeft(event), 'spot')} open near you: ${event.title}`,
      body: `${formatTimeAndVenue(event)}. ${formatPrice(event.priceMinor, event.currency)}.`,
      actorId: viewer.id,
    });
    return alerts.length;
  });
  return { event: await getEvent(ctx, viewer, eventId), alertedCount };
}
