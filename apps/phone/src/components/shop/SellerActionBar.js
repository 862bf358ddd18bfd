import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@teeward/rules/money/format';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import ActionBar from '../layout/ActionBar';

export default function SellerActionBar({ listing }) {
  const navigation = useNavigation();
  const { id, status } = listing;
  const createEditorAction = (title, params) => ({ title, onPress: () => navigation.navigate('ListingEditor', params) });

  if (status === 'removed') {
    return <ActionBar note="This listing has been removed." action={createEditorAction('Duplicate', { sourceId: id })} />;
  }
  if (status === 'draft') {
    return <ActionBar note="Only you can see this draft." action={createEditorAction('Finish and publish', { id })} />;
  }
  return (
    <ActionBar
      title={formatMoney(orderAmounts(listing).netMinor, listing.currency)}
      note="Yours from a sale"
      action={createEditorAction('Edit listing', { id })}
    />
  );
}
