import { ScrollView } from 'react-native';
import { spacing } from '../../design-system';
import useBottomInset from './useBottomInset';
import usePullToRefresh from './usePullToRefresh';

/** A screen's scrolling content. `query` enables pull to refresh. */
export default function Body({
  query, gap = 'md', centered = false, ...props
}) {
  const contentStyle = {
    flexGrow: 1,
    justifyContent: centered ? 'center' : 'flex-start',
    gap: spacing[gap],
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + spacing.xl,
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      refreshControl={usePullToRefresh(query)}
      {...props}
    />
  );
}
