import { useOrdersBadge } from '../../components/orders/useOrders';

export default {
  tab: {
    name: 'Shop', icon: 'bag', path: 'shop', useBadge: useOrdersBadge, load: () => require('../../screens/shop/ShopScreen'),
  },
  screens: [
    { name: 'Listing', path: 'listings/:id', load: () => require('../../screens/shop/ListingScreen') },
    { name: 'SellerListings', path: 'sellers/:id', load: () => require('../../screens/shop/SellerListingsScreen') },
    { name: 'MyListings', path: 'my-listings', load: () => require('../../screens/shop/MyListingsScreen') },
    {
      name: 'ListingEditor', path: 'sell', isEditor: true, load: () => require('../../screens/shop/ListingEditorScreen'),
    },
  ],
};
