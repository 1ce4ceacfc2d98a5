import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getIsOnline, setIsOnline, useConnectivityStore } from '../stores/connectivity';
import { apiClient } from './api/client';

const HEALTH_PATH = '/health';
const PROBE_INTERVAL_MS = 3000;

let isProbing = false;

/** Requests the health route. The client's interceptors record the outcome in the connectivity store. */
export async function probeServer() {
  if (isProbing) return;
  isProbing = true;
  await Promise.allSettled([apiClient.get(HEALTH_PATH)]);
  isProbing = false;
}

function probeWhileOffline() {
  if (!getIsOnline() && focusManager.isFocused()) probeServer();
}

function handleNetworkChange(hasNetwork) {
  if (hasNetwork) probeWhileOffline();
  else setIsOnline(false);
}

/**
 * Keeps the connectivity store and TanStack Query's online and focus state current.
 *
 * @param {typeof import('../adapters/network').default} network
 * @returns {() => void} Stops the monitor.
 */
export function startConnectivityMonitor(network) {
  const unsubscribeFromStore = useConnectivityStore.subscribe(({ isOnline }) =>
    onlineManager.setOnline(isOnline),
  );
  const unsubscribeFromNetwork = network.addChangeListener(handleNetworkChange, {
    healthUrl: apiClient.getUri({ url: HEALTH_PATH }),
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` during permission prompts, which must not close the socket.
    focusManager.setFocused(appState !== 'background');
    probeWhileOffline();
  });
  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromStore();
  };
}
