import { ListRow } from '../../design-system';
import useDirections from '../../hooks/useDirections';
import { formatLongDay, parseWallClock } from '../../utils/dates';
import { formatLessonHours, getForeignZoneName } from '../../utils/lessons';
import { joinWithDots } from '../../utils/text';

/** `lesson` has a session's times and its offering's venue, as a booking does. */
export function TimeRow({ lesson }) {
  return (
    <ListRow
      icon="calendar-outline"
      title={formatLongDay(parseWallClock(lesson.startsAt))}
      subtitle={joinWithDots(formatLessonHours(lesson), getForeignZoneName(lesson))}
    />
  );
}

export function VenueRow({ lesson }) {
  const { address, openDirections } = useDirections(lesson);
  return <ListRow icon="location-outline" title={lesson.venueName} subtitle={address} label={`Directions to ${lesson.venueName}, ${address}`} onPress={openDirections} />;
}
