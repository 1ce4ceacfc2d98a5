import { addEventListener, configure } from '@react-native-community/netinfo';

/**
 * Calls `listener(hasNetwork)` when the network interface changes, and returns the unsubscriber.
 * `healthUrl` replaces the third-party host that NetInfo probes by default.
 */
function addChangeListener(listener, { healthUrl }) {
  configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return addEventListener((state) => listener(state.isConnected !== false));
}

export default { addChangeListener };
