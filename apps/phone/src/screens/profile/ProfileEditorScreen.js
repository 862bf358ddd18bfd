import { useRef, useState } from 'react';
import DiscardGuard from '../../components/form/DiscardGuard';
import FormSection from '../../components/form/FormSection';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import GameFields from '../../components/profile/GameFields';
import IdentityFields from '../../components/profile/IdentityFields';
import { profileEditorSchema, toFormValues, toProfileChanges } from '../../components/profile/profileFormValues';
import ProfileSubmitBar from '../../components/profile/ProfileSubmitBar';
import ScheduleFields from '../../components/profile/ScheduleFields';
import { useToast } from '../../context/ToastContext';
import { ALL_QUERIES } from '../../hooks/useApiMutation';
import useMe from '../../hooks/useMe';
import useProfileMutation from '../../hooks/useProfileMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { updateProfile } from '../../services/profileService';

export default function ProfileEditorScreen({ navigation }) {
  const showToast = useToast();
  const isSavedRef = useRef(false);
  const [initialProfile] = useState(useMe());
  const form = useSchemaForm(profileEditorSchema, toFormValues(initialProfile));
  const update = useProfileMutation(updateProfile, {
    form,
    // Candidates, distances and event eligibility all depend on the profile.
    invalidates: [ALL_QUERIES],
    onSuccess: () => {
      isSavedRef.current = true;
      showToast('Profile saved');
      navigation.goBack();
    },
  });
  const saveChanges = (values) => update.mutate(toProfileChanges(values, initialProfile));

  return (
    <Screen title="Edit profile" isModal>
      <Body gap="lg">
        <IdentityFields form={form} />
        <FormSection title="Your game"><GameFields form={form} /></FormSection>
        <FormSection title="Where and when"><ScheduleFields form={form} /></FormSection>
      </Body>
      <ProfileSubmitBar form={form} title="Save profile" onSubmit={saveChanges} />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
