import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import useIdempotentCreate from '../../hooks/useIdempotentCreate';
import { useListingMutation } from './useListings';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { createListing, updateListing } from '../../services/listingsService';

/** Updates the listing `listingId`, or creates one if it is undefined, then closes the editor. */
export default function useSaveListing(listingId, form) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  const { haptics } = useDevice();
  const showToast = useToast();
  const saveNewListing = useIdempotentCreate(createListing, updateListing);
  const isSavedRef = useRef(false);

  const saveListing = (api, values) => (
    listingId ? updateListing(api, { ...values, id: listingId }) : saveNewListing(api, values)
  );

  const closeEditor = ({ id, status }) => {
    isSavedRef.current = true;
    haptics.playSuccess();
    if (listingId || status === 'draft') {
      showToast(status === 'draft' ? 'Draft saved in My listings' : 'Listing saved');
      navigation.goBack();
    } else {
      showToast('Your listing is live');
      promptForNotifications();
      navigation.replace('Listing', { id });
    }
  };

  return { ...useListingMutation(saveListing, { form, onSuccess: closeEditor }), isSavedRef };
}
