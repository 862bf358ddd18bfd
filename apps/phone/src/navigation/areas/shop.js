import { useOrdersBadge } from '../../hooks/useOrders';
import ListingEditorScreen from '../../screens/shop/ListingEditorScreen';
import ListingScreen from '../../screens/shop/ListingScreen';
import MyListingsScreen from '../../screens/shop/MyListingsScreen';
import SellerListingsScreen from '../../screens/shop/SellerListingsScreen';
import ShopScreen from '../../screens/shop/ShopScreen';

export default {
  tab: {
    name: 'Shop', icon: 'bag', path: 'shop', component: ShopScreen, useBadge: useOrdersBadge,
  },
  screens: [
    { name: 'Listing', path: 'listings/:id', component: ListingScreen },
    { name: 'SellerListings', path: 'sellers/:id', component: SellerListingsScreen },
    { name: 'MyListings', path: 'my-listings', component: MyListingsScreen },
    {
      name: 'ListingEditor', path: 'sell', component: ListingEditorScreen, isEditor: true,
    },
  ],
};
