import sql from 'sql-template-tag';
import { formatHandicapLimits } from '@teeward/rules/events/handicapLimits';
import { EVENT_TYPES } from '@teeward/rules/events/labels';
import { getSpotsLeft } from '@teeward/rules/events/viewerEvent';
import { formatPrice } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import { formatVenueTime } from '../places/venueTime.js';
import { countHeldSeats } from './eventSql.js';
import { formatLocation, formatTimeAndVenue } from './eventText.js';

const describeAvailability = (event, now) => {
  if (event.cancelledAt) return 'Cancelled';
  if (event.endsAt <= now) return 'Ended';
  if (event.startsAt <= now) return 'Under way';
  const spotsLeft = getSpotsLeft(event);
  return spotsLeft === 0 ? 'Full' : `${countOf(spotsLeft, 'spot')} left`;
};

/** Returns the text of an event's share page, or null unless anyone may see the event. */
export default async function findSharedEvent(ctx, eventId) {
  const now = ctx.clock.now();
  const event = await ctx.db.row(sql`
    SELECT e.*, ${countHeldSeats(now)} AS held_count FROM events e JOIN users host ON host.id = e.host_id
    WHERE e.id = ${eventId} AND e.visibility = 'public' AND e.gender_limit IS NULL
      AND e.removed_at IS NULL AND host.status = 'active'`);
  if (!event) return null;
  return {
    label: EVENT_TYPES[event.type],
    title: event.title,
    summary: formatTimeAndVenue(event),
    facts: {
      When: formatVenueTime(event.startsAt, event.timeZone),
      Where: formatLocation(event),
      Handicap: formatHandicapLimits(event) ?? 'Any',
      Price: formatPrice(event.priceMinor, event.currency),
      Seats: describeAvailability(event, now),
    },
  };
}
