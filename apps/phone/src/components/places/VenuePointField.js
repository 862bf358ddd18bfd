import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Column } from '../../design-system';
import MapPreview from '../map/MapPreview';
import CityField from './CityField';
import VenuePointSheet from './VenuePointSheet';

/** The field value is null or `{ lat, lng, label }`, where `label` names the nearest city. */
export default function VenuePointField({ form, name }) {
  const { field } = useController({ control: form.control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="sm">
      <CityField form={form} name={name} label="Location" />
      {field.value && (
        <MapPreview
          point={field.value}
          icon="pin-outline"
          title="Move the pin"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <VenuePointSheet
          initialPoint={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
