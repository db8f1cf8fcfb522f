import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../../shared/ui';
import { useSyncScheduler } from './useSyncScheduler';

/** Returns the element for a list's refreshControl prop. */
export function useSyncRefreshControl() {
  const scheduler = useSyncScheduler();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await scheduler.requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.secondary}
      colors={[colors.info]}
      progressBackgroundColor={colors.card}
    />
  );
}
