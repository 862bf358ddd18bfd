import Body from '../../components/layout/Body';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import OrderCheckout from '../../components/orders/OrderCheckout';
import useAddressesQuery from '../../components/orders/useAddressesQuery';
import { useListingQuery } from '../../components/shop/useListings';
import { useOrderQuery } from '../../components/orders/useOrders';

/** Takes `listingId` to buy a listing, or `orderId` to resume an unpaid order. */
export default function OrderCheckoutScreen({ route: { params: { listingId, orderId } } }) {
  const addresses = useAddressesQuery();
  const order = useOrderQuery(orderId);
  const listing = useListingQuery(listingId ?? order.data?.listingId);

  const requiredQueries = [orderId ? order : listing, addresses];
  const unloadedQuery = requiredQueries.find(({ data }) => data === undefined);
  if (unloadedQuery) {
    return <Screen title="Checkout"><Body><QueryFallback query={unloadedQuery} /></Body></Screen>;
  }
  return <OrderCheckout listing={listing.data} orderId={orderId} savedAddresses={addresses.data} />;
}
