import Screen from '../../components/layout/Screen';
import SafetyMenu from '../../components/safety/SafetyMenu';
import ListingGrid from '../../components/shop/ListingGrid';
import { getSellerName } from '../../components/shop/listingText';
import { useListingsQuery } from '../../components/shop/useListings';

export default function SellerListingsScreen({ navigation, route }) {
  const query = useListingsQuery({ sellerId: route.params.id });
  const seller = query.data?.[0]?.seller;
  return (
    <Screen title={seller ? getSellerName(seller) : 'For sale'} actions={seller && <SafetyMenu golfer={seller} />}>
      <ListingGrid
        query={query}
        empty={{
          icon: 'bag-outline',
          title: 'Nothing for sale right now',
          action: { title: 'Browse the shop', onPress: () => navigation.popTo('Home', { screen: 'Shop' }) },
        }}
      />
    </Screen>
  );
}
