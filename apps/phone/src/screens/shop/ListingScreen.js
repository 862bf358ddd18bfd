import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import SafetyMenu from '../../components/safety/SafetyMenu';
import BuyerActionBar from '../../components/shop/BuyerActionBar';
import ListingDetailsCard from '../../components/shop/ListingDetailsCard';
import ListingGallery from '../../components/shop/ListingGallery';
import ListingHeadline from '../../components/shop/ListingHeadline';
import ListingShippingCard from '../../components/shop/ListingShippingCard';
import OtherListings from '../../components/shop/OtherListings';
import SellerActionBar from '../../components/shop/SellerActionBar';
import SellerCard from '../../components/shop/SellerCard';
import SellerMenu from '../../components/shop/SellerMenu';
import { useListingQuery } from '../../components/shop/useListings';
import useMe from '../../hooks/useMe';

export default function ListingScreen({ route }) {
  const query = useListingQuery(route.params.id, { allowsPlaceholder: true });
  const listing = query.data;
  const isOwn = listing?.sellerId === useMe().id;

  const menu = listing && (isOwn
    ? <SellerMenu listing={listing} />
    : <SafetyMenu golfer={listing.seller} target={{ type: 'listing', id: listing.id }} />);
  return (
    <Screen actions={menu}>
      <QueryBoundary query={query} skeleton={{ rows: 2, height: 280 }}>
        {() => (
          <>
            <Body query={query}>
              <ListingGallery photos={listing.photos} />
              <ListingHeadline listing={listing} />
              <ListingDetailsCard listing={listing} />
              <ListingShippingCard listing={listing} isOwn={isOwn} />
              {!isOwn && <SellerCard listing={listing} />}
              {!isOwn && <OtherListings listing={listing} />}
            </Body>
            {isOwn ? <SellerActionBar listing={listing} /> : <BuyerActionBar listing={listing} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
