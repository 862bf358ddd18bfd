import { useState } from 'react';
import ActionBar from '../../components/layout/ActionBar';
import ConfirmSheet from '../../components/layout/ConfirmSheet';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import AddressCard from '../../components/orders/AddressCard';
import { Button, Row } from '../../design-system';
import useAddressesQuery from '../../components/orders/useAddressesQuery';
import useApiMutation from '../../hooks/useApiMutation';
import { ADDRESSES_KEY, deleteAddress } from '../../services/addressesService';

export default function AddressesScreen({ navigation }) {
  const query = useAddressesQuery();
  const [addressToDelete, setAddressToDelete] = useState(null);
  const deletion = useApiMutation(deleteAddress, {
    invalidates: [ADDRESSES_KEY], onSuccess: () => setAddressToDelete(null),
  });

  const renderAddress = ({ item: address }) => (
    <AddressCard address={address}>
      <Row>
        <Button small grow variant="soft" title="Edit" label={`Edit ${address.shipLine1}`} onPress={() => navigation.navigate('AddressEditor', { id: address.id })} />
        <Button small grow requiresNetwork variant="secondary" title="Delete" label={`Delete ${address.shipLine1}`} onPress={() => setAddressToDelete(address)} />
      </Row>
    </AddressCard>
  );

  return (
    <Screen title="Saved addresses">
      <PagedList
        query={query}
        renderItem={renderAddress}
        empty={{ icon: 'location-outline', title: 'No saved addresses', body: 'Add one now, or we save it with your first order.' }}
      />
      <ActionBar action={{ title: 'Add an address', onPress: () => navigation.navigate('AddressEditor') }} />
      {addressToDelete && (
        <ConfirmSheet
          title="Delete this address?"
          body={`Orders already going to ${addressToDelete.shipLine1} still go there.`}
          action={{
            title: 'Delete address', variant: 'danger', busy: deletion.isPending, onPress: () => deletion.mutate(addressToDelete.id),
          }}
          onClose={() => setAddressToDelete(null)}
        />
      )}
    </Screen>
  );
}
