import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { countOf } from '@teeward/rules/text';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';
import useIdempotentCreate from '../../hooks/useIdempotentCreate';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { EVENTS_KEY } from '../../services/eventsService';
import { createEvent, sendInvites, updateEvent } from '../../services/hostingService';
import { FORM_FIELD_BY_API_FIELD, getChangedFields } from './eventFormValues';

const inviteToNewEvent = async (api, event, toUserIds) => {
  if (toUserIds.length === 0) return { event, message: 'Your event is ready' };
  // The event exists at this point, so a failed invite must not be reported as a failed save.
  return sendInvites(api, { eventId: event.id, toUserIds }).then(
    (invites) => ({ event, message: `Your event is ready. ${countOf(invites.length, 'invite')} sent.` }),
    (error) => ({ event, isError: true, message: `Your event is ready, but the invites weren't sent. ${error.message}` }),
  );
};

/**
 * `mutate({ body, toUserIds })` creates an event and opens it. With `eventId`, it instead saves the
 * fields that differ from `getInitialBody()` and navigates back.
 */
export default function useSaveEvent({ form, eventId, getInitialBody }) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  const showToast = useToast();
  const saveNewEvent = useIdempotentCreate(createEvent, updateEvent);
  const isSavedRef = useRef(false);

  const saveEvent = async (api, { body, toUserIds }) => {
    if (!eventId) return inviteToNewEvent(api, await saveNewEvent(api, body), toUserIds);
    const changes = getChangedFields(getInitialBody(), body);
    return { event: await updateEvent(api, { ...changes, id: eventId }), message: 'Changes saved' };
  };

  const mutation = useApiMutation(saveEvent, {
    form,
    invalidates: [EVENTS_KEY],
    onSuccess: ({ event, message, isError }) => {
      isSavedRef.current = true;
      showToast(message, { isError });
      promptForNotifications();
      if (eventId) navigation.goBack();
      else navigation.replace('Event', { id: event.id });
    },
    onError: ({ fields }) => {
      const fieldErrors = Object.entries(fields);
      fieldErrors.forEach(([field, message]) => {
        form.setError(FORM_FIELD_BY_API_FIELD[field] ?? field, { message }, { shouldFocus: true });
      });
      return fieldErrors.length > 0;
    },
  });
  return { ...mutation, isSavedRef };
}
