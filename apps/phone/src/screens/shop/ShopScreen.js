import { useState } from 'react';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import { NO_FILTERS } from '../../components/shop/listingFilters';
import ListingGrid from '../../components/shop/ListingGrid';
import ListingSearchBar from '../../components/shop/ListingSearchBar';
import { FloatingButton, IconButton } from '../../design-system';
import { useListingsQuery } from '../../components/shop/useListings';
import { useOrdersBadge } from '../../components/orders/useOrders';

export default function ShopScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useListingsQuery({ ...filters, q: searchText || null });
  const waitingCount = useOrdersBadge();
  const openEditor = () => navigation.navigate('ListingEditor');

  const getEmptyState = () => {
    const title = searchText ? `Nothing found for “${searchText}”` : 'Nothing matches';
    if (Object.values(filters).some((value) => value !== null)) {
      const action = { title: 'Clear filters', onPress: () => setFilters(NO_FILTERS) };
      return {
        icon: 'search', title, body: 'Try it with fewer filters.', action,
      };
    }
    if (searchText) return { icon: 'search', title, body: 'Try fewer words, or just the brand.' };
    return {
      icon: 'bag-outline',
      title: 'Nothing for sale yet',
      body: 'Have a club you never take out? Be the first to list one.',
      action: { title: 'List an item', onPress: openEditor },
    };
  };

  const headerActions = (
    <>
      <IconButton icon="pricetags-outline" label="My listings" onPress={() => navigation.navigate('MyListings')} />
      <IconButton
        icon="receipt-outline"
        label={waitingCount ? `Orders, ${waitingCount} waiting` : 'Orders'}
        count={waitingCount}
        onPress={() => navigation.navigate('Orders')}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title="Shop" actions={headerActions} />}>
      <ListingSearchBar filters={filters} onChangeFilters={setFilters} onSearch={setSearchText} />
      <ListingGrid
        query={query}
        empty={getEmptyState()}
        scrollResetKey={JSON.stringify([filters, searchText])}
      />
      <FloatingButton icon="pricetag" title="Sell" onPress={openEditor} />
    </Screen>
  );
}
