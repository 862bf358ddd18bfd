import { useToast } from '../../context/ToastContext';
import { useListingMutation } from './useListings';
import { removeListing } from '../../services/listingsService';
import ConfirmSheet from '../layout/ConfirmSheet';

export default function RemoveListingSheet({ listing, onClose }) {
  const showToast = useToast();
  const removal = useListingMutation(removeListing, {
    onSuccess: () => {
      onClose();
      showToast('Listing removed');
    },
  });
  return (
    <ConfirmSheet
      title="Remove this listing?"
      body={`“${listing.title}” comes off the shop for good. Unpaid orders for it are cancelled, and paid ones still need shipping.`}
      cancelTitle="Keep it"
      action={{
        title: 'Remove listing', variant: 'danger', busy: removal.isPending, onPress: () => removal.mutate(listing.id),
      }}
      onClose={onClose}
    />
  );
}
