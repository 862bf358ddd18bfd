import useExternalApps from './useExternalApps';

/** Returns a venue's `address`, and `openDirections`, which opens the venue in the maps app. */
export default function useDirections({ venueName, venueAddress, cityLabel }) {
  const { openMaps } = useExternalApps();
  const address = [venueAddress, cityLabel].filter(Boolean).join(', ');
  // The point may be only a city centre, so the maps app searches by name and address instead.
  const openDirections = () => openMaps(`${venueName}, ${address}`);
  return { address, openDirections };
}
