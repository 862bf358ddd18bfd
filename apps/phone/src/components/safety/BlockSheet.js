import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../context/ToastContext';
import useApiMutation, { ALL_QUERIES } from '../../hooks/useApiMutation';
import { removeInactiveResponses } from '../../services/cache';
import { blockGolfer } from '../../services/safetyService';
import ConfirmSheet from '../layout/ConfirmSheet';

export default function BlockSheet({ golfer, onClose }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const block = useApiMutation(blockGolfer, {
    invalidates: [ALL_QUERIES],
    onSuccess: () => {
      onClose();
      // Cached queries and stacked screens may still contain the blocked user.
      removeInactiveResponses(queryClient);
      navigation.navigate('Home', undefined, { pop: true });
      showToast(`${golfer.displayName} is blocked`);
    },
  });

  return (
    <ConfirmSheet
      title={`Block ${golfer.displayName}?`}
      body="You won't see each other anywhere, and your chat closes. They leave your upcoming events with a refund, and you leave theirs on the usual terms. An open order or lesson can still be finished. They aren't told."
      action={{
        title: 'Block', variant: 'danger', busy: block.isPending, onPress: () => block.mutate(golfer.id),
      }}
      onClose={onClose}
    />
  );
}
