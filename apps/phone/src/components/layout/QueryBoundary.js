import Body from './Body';
import QueryFallback from './QueryFallback';
import RefetchErrorBanner from './RefetchErrorBanner';

/** Renders `children(query.data)` once loaded. A 404 hides cached data too. */
export default function QueryBoundary({ query, skeleton, children }) {
  if (query.data === undefined || query.error?.code === 'not_found') {
    return <Body><QueryFallback query={query} skeleton={skeleton} /></Body>;
  }
  return (
    <>
      <RefetchErrorBanner query={query} />
      {children(query.data)}
    </>
  );
}
