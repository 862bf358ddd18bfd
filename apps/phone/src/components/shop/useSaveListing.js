import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import useClientId from '../../hooks/useClientId';
import { useListingMutation } from '../../hooks/useListings';
import { createListing, updateListing } from '../../services/listingsService';

/** Updates the listing `listingId`, or creates one if it is undefined, then closes the editor. */
export default function useSaveListing(listingId, form) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const showToast = useToast();
  const clientId = useClientId();
  const hasSentCreateRef = useRef(false);
  const isSavedRef = useRef(false);

  const saveListing = async (api, values) => {
    if (listingId) return updateListing(api, { ...values, id: listingId });

    const isRetry = hasSentCreateRef.current;
    hasSentCreateRef.current = true;
    const created = await createListing(api, { ...values, id: clientId });
    // If only the first response was lost, `created` lacks the edits made since that request.
    return isRetry ? updateListing(api, { ...values, id: clientId }) : created;
  };

  const closeEditor = ({ id, status }) => {
    isSavedRef.current = true;
    haptics.playSuccess();
    if (listingId || status === 'draft') {
      showToast(status === 'draft' ? 'Draft saved in My listings' : 'Listing saved');
      navigation.goBack();
    } else {
      showToast('Your listing is live');
      navigation.replace('Listing', { id });
    }
  };

  return { ...useListingMutation(saveListing, { form, onSuccess: closeEditor }), isSavedRef };
}
