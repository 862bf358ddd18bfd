import { useIsMutating } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import ActionBar from '../layout/ActionBar';

/** Repeats the first error of `form`, because the invalid field can be scrolled out of view. */
export default function ProfileSubmitBar({ form, title, onSubmit }) {
  const { errors } = useFormState({ control: form.control });
  // Also true during the photo upload, whose URL a submit would otherwise omit.
  const isMutating = useIsMutating() > 0;
  return (
    <ActionBar
      note={Object.values(errors)[0]?.message}
      action={{
        title, requiresNetwork: true, busy: isMutating, onPress: form.handleSubmit(onSubmit),
      }}
    />
  );
}
