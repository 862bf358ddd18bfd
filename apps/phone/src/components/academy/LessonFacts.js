import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { ListRow } from '../../design-system';
import { formatLongDay, hasDeviceOffset, parseWallClock } from '../../utils/dates';
import { formatLessonHours } from '../../utils/lessons';
import { getCityName } from '../../utils/places';
import { joinWithDots } from '../../utils/text';

export const formatZoneName = ({ cityLabel }) => `${getCityName(cityLabel)} time`;

/** `lesson` has a session's times and its offering's venue, as a booking does. */
export function TimeRow({ lesson }) {
  const zoneName = !hasDeviceOffset(lesson.startsAt) && formatZoneName(lesson);
  return (
    <ListRow
      icon="calendar-outline"
      title={formatLongDay(parseWallClock(lesson.startsAt))}
      subtitle={joinWithDots(formatLessonHours(lesson), zoneName)}
    />
  );
}

export function VenueRow({ lesson: { venueName, venueAddress, cityLabel } }) {
  const { links } = useDevice();
  const showToast = useToast();
  const address = [venueAddress, cityLabel].filter(Boolean).join(', ');
  const openDirections = () => links.openMaps(`${venueName}, ${address}`)
    .catch(() => showToast("We couldn't open a maps app.", { isError: true }));
  return <ListRow icon="location-outline" title={venueName} subtitle={address} label={`Directions to ${venueName}, ${address}`} onPress={openDirections} />;
}
