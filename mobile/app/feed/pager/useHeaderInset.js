import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../stores/connectivity';

const OFFLINE_BANNER_HEIGHT = 40;

/** Returns the height that the status bar, the overlaid header and its offline banner cover. */
export function useHeaderInset() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return insets.top + spacing.headerHeight + (isOnline ? 0 : OFFLINE_BANNER_HEIGHT);
}
