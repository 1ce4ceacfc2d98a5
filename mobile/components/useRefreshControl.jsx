import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useIsOnline } from '../stores/connectivity';

/**
 * Returns a `refreshControl` element that spins for a pull only, never for a background refetch.
 *
 * @param {() => Promise<*>} [onRefresh]
 * @param {object} [controlProps] Props of `RefreshControl`.
 */
export function useRefreshControl(onRefresh, controlProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // An offline refetch stays paused until the connection returns.
  const isSpinning = isRefreshing && isOnline;
  return (
    <RefreshControl
      refreshing={isSpinning}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
}
