import { useController, useWatch } from 'react-hook-form';
import {
  CATEGORY_DETAILS, CLUB_TYPES, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';

/** Pressing the selected chip clears the field. */
function OptionalChoiceField({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  const toggleChoice = (key) => field.onChange(key === field.value ? null : key);
  return <ChoiceField form={form} name={name} onChange={toggleChoice} {...props} />;
}

export default function CategoryDetailFields({ form }) {
  const names = CATEGORY_DETAILS[useWatch({ control: form.control, name: 'category' })] ?? [];
  return (
    <>
      {names.includes('clubType') && <OptionalChoiceField form={form} name="clubType" label="Club type (optional)" options={CLUB_TYPES} />}
      {names.includes('hand') && <OptionalChoiceField form={form} name="hand" label="Hand (optional)" options={HANDS} />}
      {names.includes('flex') && <OptionalChoiceField form={form} name="flex" label="Flex (optional)" options={FLEXES} />}
      {names.includes('loft') && <TextField form={form} name="loft" label="Loft in degrees (optional)" inputMode="decimal" />}
      {names.includes('size') && <TextField form={form} name="size" label="Size (optional)" autoCorrect={false} />}
    </>
  );
}
