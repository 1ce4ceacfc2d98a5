import { create } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from './waitUntil';

// The end-to-end tests take the first four ports, and run at the same time.
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8700) + 4;

const directClient = create({ baseURL: `http://127.0.0.1:${SERVER_PORT}`, proxy: false });

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/fairlead_outbox_${SERVER_PORT}`;
  return url.href;
}

function isServerHealthy() {
  return directClient.get('/api/health').then(Boolean, () => false);
}

/** Starts the development server, and resolves with a function that kills it without a clean shutdown. */
export async function startServer(...options) {
  const server = spawn('.venv/bin/python', ['-m', 'dev', '--no-seed', ...options], {
    cwd: path.resolve(__dirname, '../../../server'),
    env: { ...process.env, PORT: String(SERVER_PORT), DATABASE_URL: getDatabaseUrl() },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'exit');
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));

  await waitUntil('the server is healthy', () => {
    if (server.exitCode !== null)
      throw new Error(`the server exited with code ${server.exitCode}: ${errorOutput}`);
    return isServerHealthy();
  });
  return async () => {
    server.kill('SIGKILL');
    await exit;
  };
}

/** Signs up a user, and resolves with their session. */
export async function createSession(name) {
  const address = { channel: 'email', recipient: `${name}@example.com` };
  await directClient.post('/api/auth/codes', address);
  const { code } = (await directClient.get('/dev/codes', { params: address })).data;
  const session = (await directClient.post('/api/auth/sessions', { ...address, code, deviceName: 'jest' }))
    .data;
  await directClient.post(
    '/api/me/profile',
    {
      name,
      role: 'deckhand',
      homePort: { portCode: 'antibes' },
      mode: 'crew',
      timeZone: 'UTC',
      acceptedTerms: true,
    },
    { headers: { Authorization: `Bearer ${session.token}` } },
  );
  return session;
}

/** Reads a whole chat without the proxy or the app's code, oldest first. */
export async function fetchStoredBodies(session, peerId) {
  const bodies = [];
  let cursor = null;
  do {
    const { data } = await directClient.get(`/api/conversations/with/${peerId}/messages`, {
      params: { cursor, limit: 100 },
      headers: { Authorization: `Bearer ${session.token}` },
    });
    bodies.push(...data.items.map((message) => message.body));
    cursor = data.nextCursor;
  } while (cursor);
  return bodies.reverse();
}
