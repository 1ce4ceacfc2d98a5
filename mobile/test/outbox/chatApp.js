import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';

import { getMessagesKey } from '../../app/chat/messageCache';
import socketHandlers from '../../app/chat/socketHandlers';
import { startChatSync } from '../../app/chat/startChatSync';
import { setServerUrl } from '../../services/api/client';
import { startConnectivityMonitor } from '../../services/connectivityMonitor';
import { createQueryClient } from '../../services/queryClient';
import { addConnectListener, openSocket } from '../../services/socket';
import { hydrateUserStores } from '../../stores/createUserStore';
import { enqueueMessage, useOutboxStore } from '../../stores/outbox';
import { startSession } from '../../stores/session';

const RECOVERY_DELAY_MS = 25;
// socket.io notices a cut during its handshake only by this timeout, whose default is 20 seconds.
const CONNECT_TIMEOUT_MS = 1000;

// These two adapters only shorten the waits after a cut, so that a hundred cuts fit into the test.
function createSocket(url, options) {
  return io(url, {
    ...options,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: RECOVERY_DELAY_MS,
    reconnectionDelayMax: RECOVERY_DELAY_MS,
  });
}

const network = {
  addChangeListener(listener) {
    const timer = setInterval(() => listener(true), RECOVERY_DELAY_MS);
    return () => clearInterval(timer);
  },
};

/**
 * Runs the app's connectivity, socket, outbox and chat cache code without its screens.
 * Their state is in modules, so each simulated phone must load this file in its own module registry.
 *
 * @param {{serverUrl: string, session: object, storedEntries?: [string, string][]}} options
 */
export async function startChatApp({ serverUrl, session, storedEntries = [] }) {
  await AsyncStorage.multiSet(storedEntries);
  await hydrateUserStores();
  setServerUrl(serverUrl);
  startSession(session);

  let connectionCount = 0;
  const queryClient = createQueryClient();
  queryClient.mount();
  const stops = [
    startChatSync(queryClient),
    startConnectivityMonitor(network),
    addConnectListener(() => (connectionCount += 1)),
    openSocket({ createSocket, onEvent: (event, payload) => socketHandlers[event]?.(queryClient, payload) }),
  ];

  return {
    enqueueMessage,
    getOutboxLength: () => useOutboxStore.getState().entries.length,
    getReconnectionCount: () => connectionCount - 1,
    getCachedBodies: (peerId) =>
      (queryClient.getQueryData(getMessagesKey(peerId)) ?? []).map(({ body }) => body).reverse(),
    /** Resolves with the contents of the phone's storage. */
    async stopApp() {
      stops.forEach((stop) => stop());
      queryClient.unmount();
      queryClient.clear();
      return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    },
  };
}
