import { useForm } from 'react-hook-form';
import { Button, Column, Sheet } from '../../design-system';
import useMe from '../../hooks/useMe';
import { getCityName } from '../../utils/places';
import RadiusField from '../form/RadiusField';
import CityField from '../places/CityField';

/** `area` is `{ place, radiusKm }`. `onChange(null)` restores the profile's home area. */
export default function SearchAreaSheet({
  area, isHomeArea, onChange, onClose,
}) {
  const me = useMe();
  const form = useForm({ defaultValues: area });
  const applyArea = (nextArea) => {
    onChange(nextArea);
    onClose();
  };
  return (
    <Sheet title="Where to look" onClose={onClose}>
      <CityField form={form} name="place" label="Town or city" hint="Travelling? Your home area stays as it is." />
      <RadiusField form={form} label="Distance" />
      <Column gap="sm">
        <Button title="Show events" onPress={form.handleSubmit(applyArea)} />
        {!isHomeArea && (
          <Button variant="secondary" title={`Back to ${getCityName(me.homeLabel)} · ${me.radiusKm} km`} onPress={() => applyArea(null)} />
        )}
      </Column>
    </Sheet>
  );
}
