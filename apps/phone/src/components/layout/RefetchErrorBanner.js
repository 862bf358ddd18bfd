import useOnline from '../../hooks/useOnline';
import Banner from './Banner';

export default function RefetchErrorBanner({ query }) {
  if (!useOnline() || !query.isError) return null;
  const retryQuery = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return <Banner icon="alert-circle-outline" title="Couldn't update" retryLabel="Retry" onRetry={retryQuery} />;
}
