import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { Button } from '../../design-system';
import MapSheet from '../map/MapSheet';

export default function VenueSheet({ event, ...sheetProps }) {
  const { links } = useDevice();
  const showToast = useToast();
  const address = [event.venueAddress, event.cityLabel].filter(Boolean).join(', ');
  // The point may be only a city centre, so the maps app searches by name and address instead.
  const openDirections = () => links.openMaps(`${event.venueName}, ${address}`)
    .catch(() => showToast("We couldn't open a maps app on this phone.", { isError: true }));
  return (
    <MapSheet title={event.venueName} subtitle={address} point={event} {...sheetProps}>
      <Button icon="navigate" title="Directions" onPress={openDirections} />
    </MapSheet>
  );
}
