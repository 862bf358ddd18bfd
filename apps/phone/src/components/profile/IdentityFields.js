import { GENDERS } from '@teeward/rules/golfers/labels';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import ProfilePhotoField from './ProfilePhotoField';

export default function IdentityFields({ form }) {
  return (
    <>
      <ProfilePhotoField form={form} />
      <TextField
        form={form}
        name="displayName"
        label="Display name"
        hint="A first name and an initial is plenty."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="birthYear"
        label="Birth year"
        hint="Other golfers never see this."
        keyboardType="number-pad"
        autoComplete="bday-year"
      />
      <ChoiceField form={form} name="gender" label="Gender" options={GENDERS} />
      <ToggleField
        form={form}
        name="ownGenderOnly"
        label="Show me only to golfers of my gender"
        hint="Nobody else will find you in Match."
      />
    </>
  );
}
