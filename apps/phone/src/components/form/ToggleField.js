import { useController } from 'react-hook-form';
import { Toggle } from '../../design-system';
import Field from './Field';

export default function ToggleField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message}>
      <Toggle value={Boolean(field.value)} onChange={field.onChange} {...props} />
    </Field>
  );
}
