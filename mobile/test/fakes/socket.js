import { EventEmitter } from 'node:events';

/**
 * An in-process socket server. `createSocket` has the signature of socket.io-client's `io`.
 *
 * @param {Record<string, (payload: unknown) => unknown>} [acknowledgements] Maps an event to the function that
 *   returns its acknowledgement: `{data}` or `{error}`. A function that throws simulates a lost acknowledgement.
 */
export function createFakeSocketServer(acknowledgements = {}) {
  const receivedEvents = [];
  let refusalCode = null;
  let client = null;

  function createSocket(_url, { auth }) {
    const emitter = new EventEmitter();

    function closeConnection(reason) {
      socket.active = false;
      if (!socket.connected) return;
      socket.connected = false;
      emitter.emit('disconnect', reason);
    }

    function completeHandshake() {
      if (!socket.active || socket.connected) return;
      socket.active = socket.connected = refusalCode === null;
      if (socket.connected) emitter.emit('connect');
      else emitter.emit('connect_error', new Error(refusalCode));
    }

    const socket = {
      active: false,
      connected: false,
      on: (event, listener) => emitter.on(event, listener),
      onAny: (listener) => emitter.on('serverEvent', listener),
      connect() {
        socket.active = true;
        Promise.resolve().then(completeHandshake);
      },
      disconnect: () => closeConnection('io client disconnect'),
      emit(event, payload) {
        if (!socket.connected) throw new Error(`event=${event} was emitted while disconnected`);
        receivedEvents.push({ event, payload, token: auth.token });
      },
      timeout: () => ({
        async emitWithAck(event, payload) {
          socket.emit(event, payload);
          return acknowledgements[event](payload);
        },
      }),
    };
    client = { socket, emitter, closeConnection };
    return socket;
  }

  return {
    createSocket,
    isConnected: () => Boolean(client?.socket.connected),
    getPayloads: (event) =>
      receivedEvents.filter((entry) => entry.event === event).map((entry) => entry.payload),
    /** Delivers a server event. As with the real server, a disconnected client misses it. */
    emitToClient(event, payload) {
      if (client.socket.connected) client.emitter.emit('serverEvent', event, payload);
    },
    disconnectClient: () => client.closeConnection('io server disconnect'),
    /** Refuses later connections with `code`; null accepts them again. */
    setRefusalCode(code) {
      refusalCode = code;
    },
  };
}
