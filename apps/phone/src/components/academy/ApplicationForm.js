import { useRef } from 'react';
import { applicationSchema } from '@teeward/rules/academy/schemas';
import { Notice, Text } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useInputId from '../../hooks/useInputId';
import useSchemaForm from '../../hooks/useSchemaForm';
import { ACADEMY_KEY, createApplication } from '../../services/academyService';
import DiscardGuard from '../form/DiscardGuard';
import TextField from '../form/TextField';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';

const TEXT_BY_ROLE = {
  instructor: {
    introduction: 'Verified instructors publish lessons, clinics and coaching in the Academy. Teeward takes no fee on lessons.',
    label: 'Your teaching background',
    hint: 'Your qualifications, where you teach and how we can check. Only Teeward sees this.',
  },
  shop: {
    introduction: "Verified pro shops sell under the shop's name, and can list more than one of an item.",
    label: 'About your shop',
    hint: 'Its address, your role there and how we can check. Only Teeward sees this.',
  },
};

export default function ApplicationForm({ role, rejectedApplication, onSubmitted }) {
  const addId = useInputId();
  // Submitting replaces the form in place, so no navigation has to bypass the guard.
  const isSavedRef = useRef(false);
  const form = useSchemaForm(applicationSchema, {
    role, shopName: rejectedApplication?.shopName ?? '', details: rejectedApplication?.details ?? '',
  });
  const submission = useApiMutation((api, input) => createApplication(api, addId(input)), {
    form, invalidates: [ACADEMY_KEY], onSuccess: onSubmitted,
  });
  const { introduction, ...detailsProps } = TEXT_BY_ROLE[role];

  return (
    <>
      <Body gap="lg">
        {rejectedApplication && (
          <Notice tone="warning">
            {`Your last application wasn't approved. ${rejectedApplication.decisionNote ?? 'You can add to it and apply again.'}`}
          </Notice>
        )}
        <Text>{introduction}</Text>
        {role === 'shop' && <TextField form={form} name="shopName" label="Shop name" autoCapitalize="words" />}
        <TextField form={form} name="details" multiline {...detailsProps} />
      </Body>
      <ActionBar
        action={{
          title: 'Send application', requiresNetwork: true, busy: submission.isPending, onPress: form.handleSubmit(submission.mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </>
  );
}
