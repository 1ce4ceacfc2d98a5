import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { getIsOnline, useConnectivityStore } from '../stores/connectivity';
import { endSession, getSessionToken } from '../stores/session';
import { ApiError } from './api/ApiError';
import { getServerUrl } from './api/client';
import { probeServer } from './connectivityMonitor';

const HEARTBEAT_INTERVAL_MS = 120_000;
const ACK_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

const useSocketStore = create(() => ({ connectedSocket: null }));

export function isSocketConnected() {
  return useSocketStore.getState().connectedSocket !== null;
}

export function useIsSocketConnected() {
  return useSocketStore((state) => state.connectedSocket !== null);
}

/** Calls `listener` after each connection and reconnection, and returns the unsubscriber. */
export function addConnectListener(listener) {
  return useSocketStore.subscribe(({ connectedSocket }) => {
    if (connectedSocket) listener();
  });
}

/**
 * Emits an event and resolves with the `data` of its acknowledgement. Nothing is buffered: it rejects with
 * an `ApiError` whose code is `offline` while disconnected, `timeout` when unacknowledged, or the server's.
 */
export async function emitWithAck(event, payload) {
  const { connectedSocket } = useSocketStore.getState();
  if (!connectedSocket) throw new ApiError({ code: 'offline' });

  const acknowledgement = await connectedSocket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch((error) => {
      throw new ApiError({ code: 'timeout', message: error.message });
    });
  if (acknowledgement.error) throw new ApiError(acknowledgement.error);
  return acknowledgement.data;
}

/**
 * Opens the socket of the current session. It stays connected while the app is online and in the foreground.
 *
 * @param {object} options
 * @param {typeof import('socket.io-client').io} options.createSocket
 * @param {(event: string, payload: unknown) => void} options.onEvent Receives every server event.
 * @returns {() => void} Closes the socket.
 */
export function openSocket({ createSocket, onEvent }) {
  const socket = createSocket(getServerUrl(), {
    auth: { token: getSessionToken() },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
  });
  let heartbeatTimer;
  let reconnectTimer;
  let refusalCount = 0;

  function syncConnection() {
    clearTimeout(reconnectTimer);
    if (getIsOnline() && focusManager.isFocused()) socket.connect();
    else socket.disconnect();
  }

  function sendHeartbeat() {
    socket.emit('presence:heartbeat', {});
  }

  /** socket.io retries transport failures itself (`socket.active`), but never a refusal by the server. */
  function recoverConnection() {
    if (socket.active) {
      probeServer();
      return;
    }
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    reconnectTimer = setTimeout(syncConnection, delayMs);
  }

  socket.onAny(onEvent);
  socket.on('connect', () => {
    refusalCount = 0;
    sendHeartbeat();
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    useSocketStore.setState({ connectedSocket: socket });
  });
  socket.on('disconnect', (reason) => {
    clearInterval(heartbeatTimer);
    useSocketStore.setState({ connectedSocket: null });
    if (reason !== 'io client disconnect') recoverConnection();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'invalid_token') endSession(error.message);
    else recoverConnection();
  });

  const unsubscribeFromConnectivity = useConnectivityStore.subscribe(syncConnection);
  const unsubscribeFromFocus = focusManager.subscribe(syncConnection);
  syncConnection();

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromFocus();
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
