import { useController } from 'react-hook-form';
import { ChipGroup } from '../../design-system';
import Field from './Field';

export default function ChoiceField({
  form, name, label, hint, ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
