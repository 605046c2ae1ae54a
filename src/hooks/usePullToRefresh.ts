import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { useItineraryActions } from './useItinerary';

/** Returns the props of a RefreshControl that synchronizes the itinerary. */
export function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const { synchronize } = useItineraryActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: async () => {
      setIsRefreshing(true);
      await synchronize();
      setIsRefreshing(false);
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
