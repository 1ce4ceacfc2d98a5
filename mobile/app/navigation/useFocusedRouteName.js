import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Returns the primitive that `selectValue` takes from the focused route, outside the navigators. */
export function useFocusedRouteValue(selectValue) {
  const container = useNavigation();
  const subscribe = useCallback((listener) => container.addListener('state', listener), [container]);
  return useSyncExternalStore(subscribe, () => selectValue(container.getCurrentRoute()));
}

export function useFocusedRouteName() {
  return useFocusedRouteValue((route) => route?.name);
}
