import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { announcementSchema } from '@teeward/rules/events/schemas';
import { useToast } from '../../context/ToastContext';
import { Button, Sheet } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { EVENTS_KEY } from '../../services/eventsService';
import { sendAnnouncement } from '../../services/hostingService';
import TextField from '../form/TextField';

/** Stays mounted while hidden, so that dismissing the sheet preserves the draft. */
export default function AnnouncementSheet({ event, visible, onClose }) {
  const showToast = useToast();
  const lastAttempt = useRef(null);
  const form = useSchemaForm(announcementSchema, { text: '' });
  const send = useApiMutation(sendAnnouncement, {
    form,
    invalidates: [EVENTS_KEY],
    onSuccess: () => {
      onClose();
      form.reset();
      lastAttempt.current = null;
      showToast('Announcement sent');
    },
  });
  const submitForm = form.handleSubmit(({ text }) => {
    // The server ignores a repeated id, so edited text needs a new one.
    if (lastAttempt.current?.text !== text) lastAttempt.current = { id: uuid(), text };
    send.mutate({ eventId: event.id, ...lastAttempt.current });
  });

  return (
    <Sheet visible={visible} title="Tell everyone going" onClose={onClose}>
      <TextField
        multiline
        form={form}
        name="text"
        label="Announcement"
        placeholder="e.g. Meet at the putting green at 7:15."
        hint="They get a notification and an e-mail, and it stays on the event."
      />
      <Button requiresNetwork title="Send announcement" busy={send.isPending} onPress={submitForm} />
    </Sheet>
  );
}
