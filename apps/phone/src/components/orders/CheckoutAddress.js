import { useState } from 'react';
import { addressLines } from '@teeward/rules/shop/addresses';
import { Card, Text } from '../../design-system';
import MenuSheet from '../layout/MenuSheet';
import AddressCard from './AddressCard';
import AddressFields from './AddressFields';

/** The address section of a checkout. `checkout` is the result of `useOrderCheckout`. */
export default function CheckoutAddress({ checkout, form, shipsTo }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (checkout.isFormOpen) {
    return (
      <Card>
        <Text variant="overline" color="muted">Ship to</Text>
        <AddressFields form={form} shipsTo={shipsTo} />
      </Card>
    );
  }

  const savedItems = checkout.usableAddresses.map((address) => {
    const [name, ...lines] = addressLines(address);
    return {
      id: address.id,
      icon: 'location-outline',
      title: name,
      subtitle: lines.join(', '),
      onPress: () => checkout.submitAddress(address),
    };
  });
  const changeAction = {
    title: 'Change',
    label: 'Change address',
    requiresNetwork: true,
    disabled: checkout.isSaving,
    onPress: () => setIsMenuOpen(true),
  };
  const address = checkout.order ?? checkout.usableAddresses[0];
  return (
    <>
      {address && <AddressCard title="Ship to" address={address} action={changeAction} />}
      <MenuSheet
        visible={isMenuOpen}
        title="Ship to"
        items={[...savedItems, { icon: 'add', title: 'New address', onPress: () => checkout.setIsFormOpen(true) }]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
