import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LISTING_STATUSES } from '@teeward/rules/shop/labels';
import ActionBar from '../../components/layout/ActionBar';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import OwnListingRow from '../../components/shop/OwnListingRow';
import { ChipGroup, spacing } from '../../design-system';
import { useOwnListingsQuery } from '../../components/shop/useListings';

const EMPTY_TITLES = {
  draft: 'No drafts', active: 'Nothing for sale', sold_out: 'Nothing is sold out', removed: 'Nothing removed',
};

const renderRow = ({ item }) => <OwnListingRow listing={item} />;

export default function MyListingsScreen({ navigation }) {
  const [status, setStatus] = useState(null);
  const query = useOwnListingsQuery(status);
  const empty = status
    ? { title: EMPTY_TITLES[status], action: { title: 'Show all', onPress: () => setStatus(null) } }
    : { title: 'No listings yet', body: 'A photo, a title and a price are most of what it takes to sell a club.' };

  return (
    <Screen title="My listings">
      <View style={styles.filters}>
        <ChipGroup scroll label="Status" anyTitle="All" options={LISTING_STATUSES} value={status} onChange={setStatus} />
      </View>
      <PagedList key={status} query={query} renderItem={renderRow} empty={{ icon: 'pricetags-outline', ...empty }} />
      <ActionBar action={{ icon: 'add', title: 'New listing', onPress: () => navigation.navigate('ListingEditor') }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
