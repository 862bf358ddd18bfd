import { useRef } from 'react';
import { z } from 'zod';
import { sessionFields } from '@teeward/rules/academy/schemas';
import { fromText } from '@teeward/rules/fields';
import DateTimeField from '../../components/form/DateTimeField';
import DiscardGuard from '../../components/form/DiscardGuard';
import TextField from '../../components/form/TextField';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import { Notice, Text } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useIdempotentCreate from '../../hooks/useIdempotentCreate';
import useSchemaForm from '../../hooks/useSchemaForm';
import { ACADEMY_KEY, createSession, updateSession } from '../../services/academyService';
import { formatZoneName } from '../../utils/venueTime';

const DEFAULT_DURATION_MINUTES = 60;

// The time field is named `startsAt`, so that the server's errors for that input appear under it.
const formSchema = z.object({
  date: z.string().min(1, 'Choose a date.'),
  startsAt: z.string().min(1, 'Choose a start time.'),
  durationMin: fromText(sessionFields.shape.durationMin),
  seats: fromText(sessionFields.shape.seats),
});

/** Edits the optional `session` param, or adds a session to the `offering` param. */
export default function SessionEditorScreen({ navigation, route }) {
  const { offering, session } = route.params;
  const saveNewSession = useIdempotentCreate(
    (api, input) => createSession(api, offering.id, input),
    (api, { id, ...changes }) => updateSession(api, { offeringId: offering.id, id }, changes),
  );
  const isSavedRef = useRef(false);
  const template = session ?? offering.sessions?.at(-1);
  const form = useSchemaForm(formSchema, {
    date: session?.startsAt.slice(0, 10) ?? '',
    startsAt: template?.startsAt.slice(11, 16) ?? '',
    durationMin: String(template?.durationMin ?? DEFAULT_DURATION_MINUTES),
    seats: String(template?.seats ?? 1),
  });

  const saveSession = (api, { date, ...values }) => {
    const input = { ...values, startsAt: `${date}T${values.startsAt}` };
    if (!session) return saveNewSession(api, input);
    // The form drops seconds and the offset, so resending an unchanged start could move it.
    const isSameStart = session.startsAt.startsWith(input.startsAt);
    return updateSession(api, session, isSameStart ? { ...input, startsAt: undefined } : input);
  };
  const save = useApiMutation(saveSession, {
    form,
    invalidates: [ACADEMY_KEY],
    onSuccess: () => { isSavedRef.current = true; navigation.goBack(); },
  });

  return (
    <Screen title={session ? 'Edit time' : 'Add a time'} isModal>
      <Body gap="lg">
        <Text variant="heading">{offering.title}</Text>
        {session?.seatsTaken > 0 && (
          <Notice tone="warning">If the time changes, booked golfers are told and can cancel with a full refund.</Notice>
        )}
        <DateTimeField form={form} name="date" label="Date" mode="date" />
        <DateTimeField form={form} name="startsAt" label="Start time" mode="time" hint={formatZoneName(offering)} />
        <TextField form={form} name="durationMin" label="Length in minutes" inputMode="numeric" />
        <TextField form={form} name="seats" label="Seats" inputMode="numeric" />
      </Body>
      <ActionBar
        action={{
          title: 'Save time', requiresNetwork: true, busy: save.isPending, onPress: form.handleSubmit(save.mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
