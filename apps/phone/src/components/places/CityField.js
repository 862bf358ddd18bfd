import { useState } from 'react';
import { useController } from 'react-hook-form';
import PickerField from '../form/PickerField';
import CitySearchSheet from './CitySearchSheet';

/** The field value is null or a place from CitySearchSheet. An initial value needs `label`. */
export default function CityField({
  form, name, label, ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="search"
        placeholder="Choose a town or city"
        value={field.value?.label}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
        {...props}
      />
      <CitySearchSheet
        visible={isSheetOpen}
        title={label}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
