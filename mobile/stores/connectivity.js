import { create } from 'zustand';

/** `isOnline` means that the API is reachable. A Wi-Fi network with no uplink counts as offline. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline) {
  if (isOnline !== getIsOnline()) useConnectivityStore.setState({ isOnline });
}

export function getIsOnline() {
  return useConnectivityStore.getState().isOnline;
}

export function useIsOnline() {
  return useConnectivityStore((state) => state.isOnline);
}
