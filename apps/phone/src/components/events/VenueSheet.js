import { Button } from '../../design-system';
import useDirections from '../../hooks/useDirections';
import MapSheet from '../map/MapSheet';

export default function VenueSheet({ event, ...sheetProps }) {
  const { address, openDirections } = useDirections(event);
  return (
    <MapSheet title={event.venueName} subtitle={address} point={event} {...sheetProps}>
      <Button icon="navigate" title="Directions" onPress={openDirections} />
    </MapSheet>
  );
}
