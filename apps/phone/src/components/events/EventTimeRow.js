import { ListRow } from '../../design-system';
import { formatLongDay, formatTime, parseWallClock } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { getForeignTimeZoneName } from './eventText';

export default function EventTimeRow({ event }) {
  const start = parseWallClock(event.startsAt);
  const end = parseWallClock(event.endsAt);
  const days = start.isSame(end, 'day') ? formatLongDay(start) : `${formatLongDay(start)} to ${formatLongDay(end)}`;
  return (
    <ListRow
      icon="calendar-outline"
      title={`${formatTime(start)} – ${formatTime(end)}`}
      subtitle={joinWithDots(days, getForeignTimeZoneName(event))}
    />
  );
}
