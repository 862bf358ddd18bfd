import { useMemo, useRef } from 'react';
import { OFFERING_KINDS } from '@teeward/rules/academy/labels';
import { readAmount } from '@teeward/rules/money/amounts';
import { createOfferingFormSchema, toFormValues } from '../../components/academy/offeringFormValues';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DiscardGuard from '../../components/form/DiscardGuard';
import PayoutNeeded from '../../components/form/PayoutNeeded';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import VenuePointField from '../../components/places/VenuePointField';
import useAbout from '../../hooks/useAbout';
import useApiMutation from '../../hooks/useApiMutation';
import useIdempotentCreate from '../../hooks/useIdempotentCreate';
import useSchemaForm from '../../hooks/useSchemaForm';
import { ACADEMY_KEY, createOffering, updateOffering } from '../../services/academyService';

/** Edits the optional `offering` param, or creates an offering. */
export default function OfferingEditorScreen({ navigation, route }) {
  const offering = route.params?.offering;
  const { currency } = useAbout();
  const saveNewOffering = useIdempotentCreate(createOffering, updateOffering);
  const isSavedRef = useRef(false);
  const schema = useMemo(() => createOfferingFormSchema(currency), [currency]);
  const form = useSchemaForm(schema, toFormValues(offering));

  const saveOffering = (api, values) => (
    offering ? updateOffering(api, { ...values, id: offering.id }) : saveNewOffering(api, values)
  );
  const save = useApiMutation(saveOffering, {
    form,
    invalidates: [ACADEMY_KEY],
    onSuccess: ({ id }) => {
      isSavedRef.current = true;
      if (offering) navigation.goBack();
      else navigation.replace('Offering', { id });
    },
  });
  const isPaid = readAmount(form.watch('priceMinor'), currency).value > 0;

  return (
    <Screen title={offering ? 'Edit offering' : 'New offering'} isModal>
      <Body gap="lg">
        <ChoiceField form={form} name="kind" label="Type" options={OFFERING_KINDS} />
        <TextField form={form} name="title" label="Title" />
        <TextField form={form} name="description" label="Description (optional)" multiline />
        <AmountField
          form={form}
          name="priceMinor"
          label="Price per golfer"
          currency={currency}
          hint={offering ? 'A new price applies only to new bookings.' : "Type 0 if it's free."}
        />
        {isPaid && <PayoutNeeded purpose="publish a paid lesson" />}
        <TextField
          form={form}
          name="venueName"
          label="Course or venue"
          autoCapitalize="words"
          hint={offering && 'If the venue changes, booked golfers are told and can cancel with a full refund.'}
        />
        <TextField form={form} name="venueAddress" label="Street address (optional)" autoComplete="off" />
        <VenuePointField form={form} name="point" />
        <ToggleField form={form} name="active" label="Show in the Academy" hint="Hiding it stops new bookings." />
      </Body>
      <ActionBar
        action={{
          title: 'Save offering', requiresNetwork: true, busy: save.isPending, onPress: form.handleSubmit(save.mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
