import { focusManager } from '@tanstack/react-query';

import { setIsOnline } from '../stores/connectivity';
import { getSessionToken, startSession } from '../stores/session';
import { createFakeSocketServer } from '../test/fakes/socket';
import { emitWithAck, isSocketConnected, openSocket } from './socket';

let server;
let closeSocket;

beforeEach(async () => {
  startSession({ token: 'token-a', userId: 'user-a' });
  server = createFakeSocketServer({ 'message:send': () => ({ error: { code: 'forbidden' } }) });
  closeSocket = openSocket({ createSocket: server.createSocket, onEvent: jest.fn() });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  closeSocket();
});

it('sends a heartbeat on connecting and every 2 minutes', async () => {
  await jest.advanceTimersByTimeAsync(4 * 60_000);

  expect(server.getPayloads('presence:heartbeat')).toHaveLength(3);
});

it('disconnects and sends no heartbeat in the background', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(server.isConnected()).toBe(false);
  expect(server.getPayloads('presence:heartbeat')).toHaveLength(1);
});

it('sends a heartbeat on returning to the foreground', async () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getPayloads('presence:heartbeat')).toHaveLength(2);
});

it('rejects an emit while offline instead of buffering it', async () => {
  setIsOnline(false);

  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ code: 'offline' });
});

it("rejects with the acknowledgement's error code", async () => {
  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ code: 'forbidden' });
});

it('reconnects after the server refused it for a temporary reason', async () => {
  server.setRefusalCode('service_unavailable');
  server.disconnectClient();
  await jest.advanceTimersByTimeAsync(60_000);

  server.setRefusalCode(null);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(isSocketConnected()).toBe(true);
});

it('ends the session when the server refuses its token', async () => {
  server.setRefusalCode('invalid_token');
  server.disconnectClient();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSessionToken()).toBeNull();
});
