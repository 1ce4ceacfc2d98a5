import { setIsOnline } from '../stores/connectivity';
import { enqueueMessage, useOutboxStore } from '../stores/outbox';
import { endSession, startSession } from '../stores/session';
import { createFakeSocketServer } from '../test/fakes/socket';
import { startOutboxSender } from './outboxSender';
import { openSocket } from './socket';

const acknowledge = jest.fn();
let stopServices;

function startServices() {
  const { createSocket } = createFakeSocketServer({ 'message:send': acknowledge });
  const stops = [startOutboxSender(() => {}), openSocket({ createSocket, onEvent: () => {} })];
  stopServices = () => stops.forEach((stop) => stop());
}

function enqueueBodies(...bodies) {
  bodies.forEach((body) => enqueueMessage({ recipientId: 'user-tom', body }));
}

function getEmittedBodies() {
  return acknowledge.mock.calls.map(([payload]) => payload.body);
}

beforeEach(() => {
  acknowledge.mockReset().mockReturnValue({ data: {} });
  startSession({ token: 'token-maya', userId: 'user-maya' });
  startServices();
});

afterEach(() => {
  stopServices();
});

it('sends a message that is written during a flush after the queued ones', async () => {
  setIsOnline(false);
  enqueueBodies('1', '2', '3');
  acknowledge.mockImplementationOnce(() => {
    enqueueBodies('4');
    return { data: {} };
  });

  setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getEmittedBodies()).toEqual(['1', '2', '3', '4']);
});

it('resends with the same client id after a lost acknowledgement', async () => {
  acknowledge.mockRejectedValueOnce(new Error('operation has timed out'));
  enqueueBodies('1');

  await jest.advanceTimersByTimeAsync(1000);

  const [[firstPayload], [secondPayload]] = acknowledge.mock.calls;
  expect(secondPayload).toEqual(firstPayload);
});

it.each(['rate_limited', 'service_unavailable'])('keeps the order through an hour of %s', async (code) => {
  acknowledge.mockReturnValue({ error: { code } });
  enqueueBodies('1', '2');
  await jest.advanceTimersByTimeAsync(3_600_000);

  acknowledge.mockClear().mockReturnValue({ data: {} });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getEmittedBodies()).toEqual(['1', '2']);
});

it('fails a message that always crashes the server, and sends the next', async () => {
  acknowledge.mockImplementation(({ body }) =>
    body === '1' ? { error: { code: 'internal_error' } } : { data: {} },
  );
  enqueueBodies('1', '2');

  await jest.advanceTimersByTimeAsync(120_000);

  expect(useOutboxStore.getState().entries).toMatchObject([{ body: '1', errorCode: 'internal_error' }]);
});

it("sends nothing from the previous user's outbox", async () => {
  setIsOnline(false);
  enqueueBodies('from Maya');
  stopServices();
  endSession();

  startSession({ token: 'token-luca', userId: 'user-luca' });
  setIsOnline(true);
  startServices();
  enqueueBodies('from Luca');
  await jest.advanceTimersByTimeAsync(0);

  expect(getEmittedBodies()).toEqual(['from Luca']);
});
