import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../test';
import {
  createChatRoutes,
  createClosedChatRoutes,
  createMessage,
  createMessageEvent,
  createMessages,
} from '../../test/chatFactories';
import ChatScreen from './ChatScreen';
import ChatSync from './ChatSync';
import MessageBubble from './MessageBubble';
import { cacheMessages, getMessagesKey } from './messageCache';
import socketHandlers from './socketHandlers';

jest.mock('./MessageBubble', () => jest.fn(jest.requireActual('./MessageBubble').default));

function ChatScreenWithSync(screenProps) {
  return (
    <>
      <ChatSync />
      <ChatScreen {...screenProps} />
    </>
  );
}

function acceptMessage({ clientId, body }) {
  return { data: createMessage(1, { senderId: 'user-maya', clientId, body }) };
}

function renderChat({ messages, routes, acknowledge = acceptMessage } = {}) {
  return renderScreen(ChatScreenWithSync, {
    params: { userId: 'user-tom' },
    routes: { ...createChatRoutes(messages), ...routes },
    acknowledgements: { 'message:send': acknowledge },
    socketHandlers,
  });
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Send message')));
}

function emitMessage(socketServer, message) {
  return act(async () => socketServer.emitToClient('message:new', createMessageEvent(message)));
}

it("shows a sent message with the server's time", async () => {
  await renderChat();

  await sendText('On my way');

  expect(await screen.findByText('07:00 · Sent')).toBeOnTheScreen();
});

it('shows one bubble when a message arrives but its acknowledgement is lost', async () => {
  const { socketServer } = await renderChat({ acknowledge: () => Promise.reject(new Error('timed out')) });
  await sendText('On my way');

  await emitMessage(socketServer, acceptMessage(socketServer.getPayloads('message:send')[0]).data);

  await screen.findByText('07:00 · Sent');
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

it('sends the message after a rejected one, which can be removed', async () => {
  const acknowledge = jest.fn(acceptMessage).mockReturnValueOnce({ error: { code: 'validation_failed' } });
  await renderChat({ acknowledge });
  await sendText('Rejected');
  await sendText('Accepted');
  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Rejected'));
  fireEvent.press(screen.getByText('Remove'));

  expect(screen.queryByText('Rejected')).toBeNull();
  expect(await screen.findByText('07:00 · Sent')).toBeOnTheScreen();
});

it('keeps a draft that is too long, and does not send it', async () => {
  const { socketServer } = await renderChat();

  await sendText('a'.repeat(4002));

  expect(screen.getByText('That’s 2 characters too long.')).toBeOnTheScreen();
  expect(socketServer.getPayloads('message:send')).toEqual([]);
});

it('fetches every message of a gap', async () => {
  const { api, queryClient, socketServer } = await renderChat({ messages: createMessages(2) });
  await screen.findByText('Message 2');
  api.setRoutes(createChatRoutes(createMessages(350)));

  await emitMessage(socketServer, createMessage(350));

  await waitFor(() => expect(queryClient.getQueryData(getMessagesKey('user-tom'))).toHaveLength(350));
});

it('renders one bubble of 5,000 for a new message', async () => {
  const { queryClient, socketServer } = await renderChat({ messages: createMessages(5000) });
  cacheMessages(queryClient, 'user-tom', createMessages(5000));
  await screen.findByText(/Never pay to get a job/);
  MessageBubble.mockClear();

  await emitMessage(socketServer, createMessage(5001));

  await screen.findByText('Message 5001');
  expect(MessageBubble).toHaveBeenCalledTimes(1);
});

it('marks the chat read up to the newest message', async () => {
  const { api } = await renderChat({ messages: createMessages(3) });

  await waitFor(() =>
    expect(api.getRequests('PUT /conversations/with/user-tom/read-mark')).toMatchObject([
      { body: { sequence: 3 } },
    ]),
  );
});

it('hides the history and the composer after a block', async () => {
  await renderChat({ routes: createClosedChatRoutes() });

  expect(await screen.findByText('This chat is closed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send message')).toBeNull();
});

it('closes when a message is refused because of a block', async () => {
  const acknowledge = () => ({ error: { code: 'conversation_unavailable' } });
  const { api } = await renderChat({ messages: createMessages(1), acknowledge });
  await screen.findByText('Message 1');
  api.setRoutes(createClosedChatRoutes());

  await sendText('Are you there?');

  expect(await screen.findByText(/can’t message each other any more/)).toBeOnTheScreen();
});

it('loads the header too when a failed chat is retried', async () => {
  const failure = createErrorResponse('internal_error', { status: 500 });
  const { api } = await renderChat({
    routes: {
      'GET /conversations/with/user-tom': failure,
      'GET /conversations/with/user-tom/messages': failure,
    },
  });
  const retryButton = await screen.findByText('Try again');
  api.setRoutes(createChatRoutes());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Tom Harding')).toBeOnTheScreen();
});
