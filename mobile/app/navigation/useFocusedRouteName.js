import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Returns the name of the focused route. It is for components outside the navigators. */
export function useFocusedRouteName() {
  const container = useNavigation();
  const subscribe = useCallback((listener) => container.addListener('state', listener), [container]);
  return useSyncExternalStore(subscribe, () => container.getCurrentRoute()?.name);
}
