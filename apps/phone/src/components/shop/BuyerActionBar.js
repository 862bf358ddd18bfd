import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@teeward/rules/money/format';
import { orderAmounts } from '@teeward/rules/shop/amounts';
import ActionBar from '../layout/ActionBar';

export default function BuyerActionBar({ listing }) {
  const navigation = useNavigation();
  const { actions = [], whyNot = {} } = listing;
  const action = {
    title: listing.unpaidOrderId ? 'Finish buying' : 'Buy',
    requiresNetwork: true,
    disabled: !actions.includes('buy'),
    onPress: () => navigation.navigate('OrderCheckout', { listingId: listing.id, orderId: listing.unpaidOrderId }),
  };
  if (whyNot.buy) return <ActionBar note={whyNot.buy} action={action} />;

  const total = formatMoney(orderAmounts(listing).totalMinor, listing.currency);
  return <ActionBar title={total} note="Total with shipping" action={action} />;
}
