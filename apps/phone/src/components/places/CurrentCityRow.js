import { useMutation } from '@tanstack/react-query';
import { useAuth } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { Button, ListRow, Notice } from '../../design-system';
import useExternalApps from '../../hooks/useExternalApps';
import { getNearestPlace } from '../../services/placesService';

/** "Use my location": `onSelect` receives the nearest city, never the device position. */
export default function CurrentCityRow({ onSelect }) {
  const { api } = useAuth();
  const { location } = useDevice();
  const { openSettings } = useExternalApps();
  const lookup = useMutation({
    mutationFn: async () => {
      const { status, ...position } = await location.getCurrentPosition();
      return { status, place: status === 'granted' ? await getNearestPlace(api, position) : null };
    },
  });
  // A callback passed to `mutate` is dropped on unmount, so a late result cannot replace a city
  // that the user selected in the meantime.
  const findCurrentCity = () => lookup.mutate(undefined, {
    onSuccess: ({ place }) => place && onSelect(place),
  });

  return (
    <>
      <ListRow
        icon="navigate-outline"
        label="Use my location"
        title="Use my location"
        subtitle={lookup.isPending ? 'Finding the nearest town…' : 'We only use the nearest town'}
        chevron={false}
        requiresNetwork
        disabled={lookup.isPending}
        onPress={findCurrentCity}
      />
      {lookup.isError && <Notice tone="danger">{lookup.error.message}</Notice>}
      {lookup.data?.status === 'unavailable' && (
        <Notice tone="warning">We couldn&apos;t find your location. Type your town above instead.</Notice>
      )}
      {lookup.data?.status === 'denied' && (
        <>
          <Notice tone="warning">Location is off for Teeward. Type your town above instead.</Notice>
          <Button small variant="link" title="Open settings" onPress={openSettings} />
        </>
      )}
    </>
  );
}
