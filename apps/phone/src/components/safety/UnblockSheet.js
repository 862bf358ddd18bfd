import { useToast } from '../../context/ToastContext';
import useApiMutation, { ALL_QUERIES } from '../../hooks/useApiMutation';
import { unblockGolfer } from '../../services/safetyService';
import ConfirmSheet from '../layout/ConfirmSheet';

export default function UnblockSheet({ golfer, onClose }) {
  const showToast = useToast();
  const unblock = useApiMutation(unblockGolfer, {
    invalidates: [ALL_QUERIES],
    onSuccess: () => {
      onClose();
      showToast(`${golfer.displayName} is unblocked`);
    },
  });

  return (
    <ConfirmSheet
      title={`Unblock ${golfer.displayName}?`}
      body="You'll be able to see each other again, and any connection and chat come back. Seats that either of you lost do not."
      action={{ title: 'Unblock golfer', busy: unblock.isPending, onPress: () => unblock.mutate(golfer.id) }}
      onClose={onClose}
    />
  );
}
