import { useToast } from '../../context/ToastContext';
import { useListingMutation } from './useListings';
import useMe from '../../hooks/useMe';
import useSchemaForm from '../../hooks/useSchemaForm';
import { updateListing } from '../../services/listingsService';
import TextField from '../form/TextField';
import ConfirmSheet from '../layout/ConfirmSheet';
import { stockFormSchema } from './listingFormValues';

/** A pro shop enters its stock; any other seller puts one item back on sale. */
export default function RestockSheet({ listing, onClose }) {
  const showToast = useToast();
  const { isShop } = useMe();
  const form = useSchemaForm(stockFormSchema, {
    quantity: String(listing.quantity || 1), previousQuantity: listing.quantity,
  });
  const restock = useListingMutation(updateListing, {
    form,
    onSuccess: ({ quantity }) => {
      onClose();
      showToast(isShop ? `Stock is now ${quantity}` : 'Back on sale');
    },
  });

  return (
    <ConfirmSheet
      title="Restock"
      body={isShop ? listing.title : `“${listing.title}” goes back on sale. Do this only if you have another to send.`}
      action={{
        title: isShop ? 'Save stock' : 'Put back on sale',
        busy: restock.isPending,
        onPress: form.handleSubmit((stock) => restock.mutate({ id: listing.id, ...stock })),
      }}
      onClose={onClose}
    >
      {isShop && <TextField form={form} name="quantity" label="Quantity in stock" hint="The total you have for sale now." inputMode="numeric" selectTextOnFocus />}
    </ConfirmSheet>
  );
}
