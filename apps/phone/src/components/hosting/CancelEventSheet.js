import { cancelSchema } from '@teeward/rules/events/schemas';
import { formatMoney } from '@teeward/rules/money/format';
import { countOf } from '@teeward/rules/text';
import { useToast } from '../../context/ToastContext';
import useApiMutation from '../../hooks/useApiMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { EARNINGS_KEY } from '../../services/earningsService';
import { EVENTS_KEY } from '../../services/eventsService';
import { cancelEvent } from '../../services/hostingService';
import TextField from '../form/TextField';
import ConfirmSheet from '../layout/ConfirmSheet';

const describeResult = ({ paidCount, totalMinor, currency }) => (paidCount > 0
  ? `Everyone will be told, and ${countOf(paidCount, 'ticket')} will be refunded: ${formatMoney(totalMinor, currency)} in all.`
  : 'Everyone will be told.');

export default function CancelEventSheet({
  event, takings, visible, onClose,
}) {
  const showToast = useToast();
  const form = useSchemaForm(cancelSchema, { reason: '' });
  const cancel = useApiMutation(cancelEvent, {
    form,
    invalidates: [EVENTS_KEY, EARNINGS_KEY],
    onSuccess: () => { onClose(); showToast('Event cancelled. Everyone has been told.'); },
  });
  const submitForm = form.handleSubmit((input) => cancel.mutate({ eventId: event.id, ...input }));

  return (
    <ConfirmSheet
      visible={visible}
      title="Cancel this event?"
      body={`${describeResult(takings)} This can't be undone.`}
      cancelTitle="Keep event"
      action={{
        title: takings.paidCount > 0 ? 'Cancel and refund' : 'Cancel for everyone', variant: 'danger', busy: cancel.isPending, onPress: submitForm,
      }}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label="Reason (optional)" placeholder="e.g. The course is closed" />
    </ConfirmSheet>
  );
}
