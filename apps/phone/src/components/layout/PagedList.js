import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Skeleton, spacing } from '../../design-system';
import QueryFallback from './QueryFallback';
import RefetchErrorBanner from './RefetchErrorBanner';
import usePullToRefresh from './usePullToRefresh';

const getRowId = (row) => row.id;
const NO_SCROLL_ANCHORING = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualised list for a `usePagedQuery` result, with loading, empty and error states, pull to
 * refresh and infinite scroll. `empty` and `skeleton` hold EmptyState and Skeleton props; other
 * props go to FlashList.
 */
export default function PagedList({
  query, data = query.data, empty, skeleton, ...props
}) {
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
  };
  return (
    <>
      {data && <RefetchErrorBanner query={query} />}
      <FlashList
        data={data}
        keyExtractor={getRowId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh(query)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={data
          ? <EmptyState {...empty} />
          : <QueryFallback query={query} skeleton={skeleton} />}
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton {...skeleton} rows={1} /> : null}
        ListFooterComponentStyle={styles.footer}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating button and the home bar.
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 96 },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
