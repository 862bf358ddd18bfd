import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../design-system';
import MenuSheet from '../layout/MenuSheet';
import RemoveListingSheet from './RemoveListingSheet';
import RestockSheet from './RestockSheet';

/** The overflow menu of the viewer's own listing, with the items that `listing.actions` allows. */
export default function SellerMenu({ listing }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, title, actions } = listing;
  if (!actions) return null;

  const items = [
    actions.includes('edit') && { icon: 'create-outline', title: 'Edit', onPress: () => navigation.navigate('ListingEditor', { id }) },
    actions.includes('restock') && { icon: 'layers-outline', title: 'Restock', onPress: () => setOpenSheet('restock') },
    actions.includes('duplicate') && { icon: 'copy-outline', title: 'Duplicate', onPress: () => navigation.navigate('ListingEditor', { sourceId: id }) },
    actions.includes('remove') && {
      icon: 'trash-outline', tone: 'danger', title: 'Remove', onPress: () => setOpenSheet('remove'),
    },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={`Manage ${title}`} onPress={() => setOpenSheet('menu')} />
      <MenuSheet visible={openSheet === 'menu'} title={title} items={items} onClose={closeSheet} />
      {openSheet === 'restock' && <RestockSheet listing={listing} onClose={closeSheet} />}
      {openSheet === 'remove' && <RemoveListingSheet listing={listing} onClose={closeSheet} />}
    </>
  );
}
