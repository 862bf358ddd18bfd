import { ListRow } from '../../design-system';
import { formatLongDay, parseWallClock } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { formatHours, getForeignZoneName } from '../../utils/venueTime';

/** `activity` is an event or a lesson, with `startsAt`, `endsAt` and `cityLabel`. */
export default function VenueTimeRow({ activity }) {
  const start = parseWallClock(activity.startsAt);
  const end = parseWallClock(activity.endsAt);
  const days = start.isSame(end, 'day') ? formatLongDay(start) : `${formatLongDay(start)} to ${formatLongDay(end)}`;
  return (
    <ListRow
      icon="calendar-outline"
      title={formatHours(activity)}
      subtitle={joinWithDots(days, getForeignZoneName(activity))}
    />
  );
}
