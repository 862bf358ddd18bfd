import { useController } from 'react-hook-form';
import { Input } from '../../design-system';
import Field from './Field';

export default function TextField({
  form, name, label, hint, grow, ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Input
        ref={field.ref}
        label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={props.multiline ? false : undefined}
        {...props}
      />
    </Field>
  );
}
