import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { leaveEvent } from '../../services/eventsService';
import ConfirmSheet from '../layout/ConfirmSheet';
import useEventMutation from './useEventMutation';

/** The wording for each `myState` that can be left. */
export const LEAVE_TEXT = {
  going: {
    action: 'Leave event', question: 'Leave this event?', result: 'Your seat opens up for another golfer.', toast: 'You left the event',
  },
  held: {
    action: 'Give up seat', question: 'Give up this seat?', result: "It opens up for another golfer, and you won't pay for it.", toast: 'You gave up the seat',
  },
  requested: {
    action: 'Withdraw', question: 'Withdraw your request?', result: 'You can ask again until the event starts.', toast: 'Request withdrawn',
  },
  waitlisted: {
    action: 'Leave waitlist', question: 'Leave the waitlist?', result: "You'll lose your place in line.", toast: 'You left the waitlist',
  },
};

export default function LeaveSheet({ event, onClose }) {
  const showToast = useToast();
  // Fixed at mount, because `myState` can change before the sheet has closed.
  const [text] = useState(LEAVE_TEXT[event.myState]);
  const leave = useEventMutation(leaveEvent, {
    onSuccess: () => {
      onClose();
      showToast(text.toast);
    },
  });
  return (
    <ConfirmSheet
      title={text.question}
      body={event.leaveTerms?.message ?? text.result}
      action={{
        title: text.action, variant: 'danger', busy: leave.isPending, onPress: () => leave.mutate(event),
      }}
      onClose={onClose}
    />
  );
}
