import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsOnline } from '../stores/connectivity';

/** Returns whether the app is in the foreground and online. */
export function useIsAppActive() {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  return isInForeground && isOnline;
}
