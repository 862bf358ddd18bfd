import { useState } from 'react';
import { EVENT_TYPES } from '@teeward/rules/events/labels';
import { listOf } from '@teeward/rules/text';
import { Card, Toggle } from '../../design-system';
import useAbout from '../../hooks/useAbout';
import useSchemaForm from '../../hooks/useSchemaForm';
import { getFirstName } from '../../utils/golfers';
import ChoiceField from '../form/ChoiceField';
import DiscardGuard from '../form/DiscardGuard';
import FormSection from '../form/FormSection';
import TextField from '../form/TextField';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import VenuePointField from '../places/VenuePointField';
import EligibilityFields from './EligibilityFields';
import { createEventFormSchema, toFormValues } from './eventFormValues';
import PlayerFields from './PlayerFields';
import PriceFields from './PriceFields';
import ScheduleFields from './ScheduleFields';
import useSaveEvent from './useSaveEvent';

const getEditNote = (event) => (event.priceMinor > 0
  ? 'A new time or venue is sent to everyone, and they can leave with a full refund.'
  : 'A new time or venue is sent to everyone.');

/** Edits `event`, or creates one. Host again passes a `draft` and the `previousPlayers`. */
export default function EventForm({ event, draft, previousPlayers = [] }) {
  const about = useAbout();
  const currency = event?.currency ?? about.currency;
  const [schema] = useState(() => createEventFormSchema(currency));
  const [initialValues] = useState(() => toFormValues(event ?? draft, currency));
  const [shouldInvite, setShouldInvite] = useState(true);
  const form = useSchemaForm(schema, initialValues);
  const save = useSaveEvent({
    form, eventId: event?.id, getInitialBody: () => schema.parse(initialValues),
  });

  const toUserIds = shouldInvite ? previousPlayers.map(({ id }) => id) : [];
  const submitForm = form.handleSubmit((body) => save.mutate({ body, toUserIds }));
  // The invalid field may be scrolled out of view, so the action bar repeats its error.
  const [firstError] = Object.values(form.formState.errors);

  return (
    <>
      <Body gap="lg">
        {previousPlayers.length > 0 && (
          <Card>
            <Toggle
              label="Invite the same players"
              hint={listOf(previousPlayers.map(({ displayName }) => getFirstName(displayName)))}
              value={shouldInvite}
              onChange={setShouldInvite}
            />
          </Card>
        )}
        <TextField form={form} name="title" label="Title" placeholder="e.g. Saturday foursome" />
        <ChoiceField form={form} name="type" label="Type" options={EVENT_TYPES} />
        <FormSection title="When">
          <ScheduleFields form={form} />
        </FormSection>
        <FormSection title="Where">
          <TextField form={form} name="venueName" label="Course or venue" autoCapitalize="words" />
          <VenuePointField form={form} name="point" />
          <TextField form={form} name="venueAddress" label="Street address (optional)" autoCapitalize="words" autoComplete="off" />
        </FormSection>
        <FormSection title="Players">
          <PlayerFields form={form} />
        </FormSection>
        <FormSection title="Who can join">
          <EligibilityFields form={form} event={event} />
        </FormSection>
        <FormSection title="Details">
          <PriceFields form={form} currency={currency} />
          <TextField multiline form={form} name="description" label="Description (optional)" placeholder="Tees, pace, format and where to meet" />
        </FormSection>
      </Body>
      <ActionBar
        note={firstError?.message ?? (event && getEditNote(event))}
        action={{
          title: event ? 'Save changes' : 'Create event', requiresNetwork: true, busy: save.isPending, onPress: submitForm,
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={save.isSavedRef} />
    </>
  );
}
