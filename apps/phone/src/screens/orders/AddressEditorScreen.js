import { useRef } from 'react';
import DiscardGuard from '../../components/form/DiscardGuard';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import AddressFields, { useAddressForm } from '../../components/orders/AddressFields';
import useAddressesQuery from '../../components/orders/useAddressesQuery';
import useApiMutation from '../../hooks/useApiMutation';
import { ADDRESSES_KEY, createAddress, updateAddress } from '../../services/addressesService';

export default function AddressEditorScreen({ navigation, route }) {
  const address = useAddressesQuery().data?.find(({ id }) => id === route.params?.id);
  const form = useAddressForm({ address });
  const isSavedRef = useRef(false);

  const saveAddress = (api, input) => (
    address ? updateAddress(api, address.id, input) : createAddress(api, input)
  );
  const { mutate, isPending } = useApiMutation(saveAddress, {
    form,
    invalidates: [ADDRESSES_KEY],
    onSuccess: () => {
      isSavedRef.current = true;
      navigation.goBack();
    },
  });

  return (
    <Screen isModal title={address ? 'Edit address' : 'New address'}>
      <Body><AddressFields form={form} /></Body>
      <ActionBar
        action={{
          title: 'Save address', requiresNetwork: true, busy: isPending, onPress: form.handleSubmit(mutate),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
