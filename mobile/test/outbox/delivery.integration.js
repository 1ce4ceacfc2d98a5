import { startFaultProxy } from './faultProxy';
import { createSession, fetchStoredBodies, SERVER_PORT, startServer } from './server';
import { waitUntil } from './waitUntil';

const SEED = process.env.OUTBOX_SEED ?? '1';
const BODIES = Array.from({ length: 1000 }, (_, index) => `Message ${index + 1}`);

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

async function startPhone(name, options) {
  const proxy = await startFaultProxy({ targetPort: SERVER_PORT, seed: `${SEED}:${name}` });
  cleanups.push(proxy.stopProxy);
  let startChatApp;
  jest.isolateModules(() => ({ startChatApp } = require('./chatApp')));
  const app = await startChatApp({ serverUrl: proxy.url, ...options });
  cleanups.push(app.stopApp);
  return app;
}

it(`delivers 1,000 messages once and in order through cuts and restarts (seed ${SEED})`, async () => {
  const killServer = await startServer('--recreate');
  cleanups.push(killServer);
  const maya = await createSession('maya');
  const tom = await createSession('tom');
  const recipient = await startPhone('recipient', { session: tom });
  const sender = await startPhone('sender', { session: maya });

  BODIES.slice(0, 600).forEach((body) => sender.enqueueMessage({ recipientId: tom.userId, body }));
  await waitUntil('300 messages are sent', () => sender.getOutboxLength() <= 300);
  const restartedSender = await startPhone('restarted sender', {
    session: maya,
    storedEntries: await sender.stopApp(),
  });
  BODIES.slice(600).forEach((body) => restartedSender.enqueueMessage({ recipientId: tom.userId, body }));
  await waitUntil('600 messages are sent', () => restartedSender.getOutboxLength() <= 400);
  await killServer();
  cleanups.push(await startServer());
  await waitUntil('the outbox is empty', () => restartedSender.getOutboxLength() === 0);
  await waitUntil('the recipient has caught up', () => recipient.getCachedBodies(maya.userId).length >= 1000);

  expect(await fetchStoredBodies(tom, maya.userId)).toEqual(BODIES);
  expect(recipient.getCachedBodies(maya.userId)).toEqual(BODIES);
  expect(sender.getReconnectionCount() + restartedSender.getReconnectionCount()).toBeGreaterThanOrEqual(50);
});
