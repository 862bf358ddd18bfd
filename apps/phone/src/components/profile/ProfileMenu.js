import { CountBadge } from '../../design-system';
import { useOrdersBadge } from '../orders/useOrders';
import MenuSection from './MenuSection';

export default function ProfileMenu({ me }) {
  const ordersBadge = <CountBadge count={useOrdersBadge()} />;
  return (
    <>
      <MenuSection
        title="Playing and teaching"
        items={[
          { icon: 'people-outline', title: 'Connections', screen: 'Connections' },
          { icon: 'calendar-outline', title: 'My bookings', screen: 'Bookings' },
          me.isInstructor && { icon: 'easel-outline', title: 'Instructor Studio', screen: 'Studio' },
          !me.isInstructor && {
            icon: 'school-outline', title: 'Apply as an instructor', screen: 'Apply', params: { role: 'instructor' },
          },
        ]}
      />
      <MenuSection
        title="Buying and selling"
        items={[
          {
            icon: 'receipt-outline', title: 'Orders', screen: 'Orders', trailing: ordersBadge,
          },
          { icon: 'location-outline', title: 'Saved addresses', screen: 'Addresses' },
          { icon: 'pricetag-outline', title: 'My listings', screen: 'MyListings' },
          { icon: 'cash-outline', title: 'Earnings', screen: 'Earnings' },
          {
            icon: 'wallet-outline', title: 'Payout account', subtitle: me.payoutAccountId ? 'Ready for payouts' : 'Not set up yet', screen: 'PayoutSetup',
          },
          !me.isShop && {
            icon: 'storefront-outline', title: 'Apply as a pro shop', screen: 'Apply', params: { role: 'shop' },
          },
        ]}
      />
    </>
  );
}
