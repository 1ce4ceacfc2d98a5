import * as Sentry from '@sentry/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import crashReporter, { startCrashReporter } from './crashReporter';

// The SDK sends its reports to a real loopback server.
jest.useRealTimers();

const MARKER = 'private-marker-4217';

let server;
let envelopes;
let isServerReachable;
let dsn;

beforeEach(async () => {
  envelopes = [];
  isServerReachable = true;
  server = createServer(async (request, response) => {
    if (!isServerReachable) {
      request.destroy();
      return;
    }
    envelopes.push(await readText(request));
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  dsn = `http://key@127.0.0.1:${server.address().port}/1`;
});

afterEach(async () => {
  await Sentry.close();
  server.closeAllConnections();
  server.close();
});

async function reportError(error) {
  crashReporter.captureError(error);
  await Sentry.flush();
}

function getReportedExceptions() {
  return envelopes.map((envelope) => JSON.parse(envelope.split('\n').at(-1)).exception.values[0]);
}

it('does not start without a DSN', () => {
  startCrashReporter(undefined);

  expect(Sentry.getClient()).toBeUndefined();
});

it('reports the type and the stack positions of an error', async () => {
  startCrashReporter(dsn);

  await reportError(new TypeError('undefined is not a function'));

  const [{ type, stacktrace }] = getReportedExceptions();
  expect(type).toBe('TypeError');
  expect(stacktrace.frames.at(-1)).toMatchObject({ lineno: expect.any(Number), colno: expect.any(Number) });
});

it('sends no text from a message, a URL, a log line or a tapped label', async () => {
  startCrashReporter(dsn);
  Sentry.addBreadcrumb({ category: 'console', message: `sending ${MARKER}` });
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: `https://example.com/api/crew?query=${MARKER}` } });
  Sentry.addBreadcrumb({ category: 'touch', message: MARKER });
  Sentry.setExtra('body', MARKER);
  Sentry.captureMessage(MARKER);

  await reportError(
    new Error(`cannot render ${MARKER}\n    at ${MARKER} (https://example.com/${MARKER}:1:2)`),
  );
  await reportError({ body: MARKER });

  expect(envelopes).toHaveLength(3);
  expect(envelopes.join()).not.toContain(MARKER);
});

it('drops a report when Sentry is unreachable', async () => {
  startCrashReporter(dsn);
  isServerReachable = false;
  await reportError(new TypeError('first'));

  isServerReachable = true;
  await reportError(new RangeError('second'));

  expect(getReportedExceptions().map(({ type }) => type)).toEqual(['RangeError']);
});
