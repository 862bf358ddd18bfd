import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';

/** Returns a venue's `address`, and `openDirections`, which opens the venue in the maps app. */
export default function useDirections({ venueName, venueAddress, cityLabel }) {
  const { links } = useDevice();
  const showToast = useToast();
  const address = [venueAddress, cityLabel].filter(Boolean).join(', ');
  // The point may be only a city centre, so the maps app searches by name and address instead.
  const openDirections = () => links.openMaps(`${venueName}, ${address}`)
    .catch(() => showToast("We couldn't open a maps app on this phone.", { isError: true }));
  return { address, openDirections };
}
