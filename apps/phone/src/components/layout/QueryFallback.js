import { EmptyState, Skeleton } from '../../design-system';

/** The loading, offline, not-found or error state of a `query` without data. */
export default function QueryFallback({ query, skeleton }) {
  if (query.error?.code === 'not_found') {
    return <EmptyState icon="help-circle-outline" tone="neutral" title="Not available" body={`${query.error.message} It may be private, or gone.`} />;
  }
  if (query.isPaused) {
    return <EmptyState icon="cloud-offline-outline" tone="warning" title="Nothing saved here yet" body="This will load as soon as you have a connection." />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="That didn't load"
        body={query.error.message}
        action={{ title: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton {...skeleton} />;
}
