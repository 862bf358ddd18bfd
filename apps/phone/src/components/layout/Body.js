import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../design-system';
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
    paddingBottom: useSafeAreaInsets().bottom + spacing.xl,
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
