import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system';
import PagedList from '../layout/PagedList';
import ListingTile from './ListingTile';

const COLUMN_COUNT = 2;
const SKELETON = { rows: 3, columns: COLUMN_COUNT, height: 240 };

/** A two-column list of listings, which scrolls to the top when `scrollResetKey` changes. */
export default function ListingGrid({ query, empty, scrollResetKey }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  useEffect(() => { listRef.current.scrollToTop({ animated: false }); }, [scrollResetKey]);

  const openListing = useCallback((id) => navigation.navigate('Listing', { id }), [navigation]);
  const renderTile = useCallback(({ item, index }) => (
    <View style={[styles.cell, index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell]}>
      <ListingTile listing={item} onOpen={openListing} />
    </View>
  ), [openListing]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      numColumns={COLUMN_COUNT}
      renderItem={renderTile}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      empty={empty}
      skeleton={SKELETON}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
});
