import { ListRow } from '../../design-system';
import useDirections from '../../hooks/useDirections';

/** The venue of `activity`, an event or a lesson. Pressing it opens directions. */
export default function VenueRow({ activity }) {
  const { address, openDirections } = useDirections(activity);
  return <ListRow icon="location-outline" title={activity.venueName} subtitle={address} label={`Directions to ${activity.venueName}, ${address}`} onPress={openDirections} />;
}
