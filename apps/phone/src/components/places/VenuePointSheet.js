import { useState } from 'react';
import { Button } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import { getNearestPlace } from '../../services/placesService';
import MapSheet from '../map/MapSheet';

export default function VenuePointSheet({ initialPoint, onSelect, onClose }) {
  const [point, setPoint] = useState(initialPoint);
  const cityLookup = useApiMutation(getNearestPlace, {
    onSuccess: ({ label }, { lat, lng }) => {
      onSelect({ lat, lng, label });
      onClose();
    },
  });
  const confirmPoint = () => (point === initialPoint ? onClose() : cityLookup.mutate(point));

  return (
    <MapSheet
      title="Where is the venue?"
      subtitle="Tap the map to move the pin. Other golfers will see it."
      point={point}
      onPressPoint={setPoint}
      onClose={onClose}
    >
      <Button requiresNetwork title="Use this spot" busy={cityLookup.isPending} onPress={confirmPoint} />
    </MapSheet>
  );
}
