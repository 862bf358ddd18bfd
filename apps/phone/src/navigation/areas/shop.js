import ShopScreen from '../../screens/shop/ShopScreen';

export default {
  tab: {
    name: 'Shop', icon: 'bag', path: 'shop', component: ShopScreen,
  },
  screens: [],
};
