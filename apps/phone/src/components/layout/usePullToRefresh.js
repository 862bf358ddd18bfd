import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import useOnline from '../../hooks/useOnline';

/** Returns a RefreshControl whose spinner ignores background refetches of `query`. */
export default function usePullToRefresh(query) {
  const { colors } = useTheme();
  const online = useOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  const refetchQuery = () => {
    setIsRefreshing(true);
    if (online) query.trimPages?.();
    query.refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && online}
      onRefresh={refetchQuery}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
