import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useConnectivity } from '../../contexts/ConnectivityContext';
import { useTheme } from '../../contexts/ThemeContext';

/** Spins only for a pull, never for a background refetch. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
) {
  const { colors } = useTheme();
  const isOffline = useConnectivity() === 'offline';
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }

  const handleRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
