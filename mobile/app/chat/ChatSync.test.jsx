import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import Button from '../../components/Button';
import { renderScreen } from '../../test';
import {
  createChatRoutes,
  createClosedChatRoutes,
  createConversation,
  createMessages,
} from '../../test/chatFactories';
import Chat from './Chat';
import ChatSync from './ChatSync';
import { isCachedAsClosed, refreshChat } from './queries';

const OPEN_CHAT_ROUTES = {
  ...createChatRoutes(createMessages(1)),
  'GET /conversations': { items: [createConversation()], nextCursor: null },
};

function ChatOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChatSync />
      {isOpen ? <Chat peerId="user-tom" /> : <Button label="Open" onPress={() => setIsOpen(true)} />}
    </>
  );
}

/** Caches the chat under `cachedRoutes`, then refetches the conversation list under `currentRoutes`. */
async function renderOutdatedChat(cachedRoutes, currentRoutes) {
  const result = await renderScreen(ChatOpener, { routes: cachedRoutes });
  await act(() => refreshChat(result.queryClient, 'user-tom'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  result.api.setRoutes(currentRoutes);
  await act(() => result.queryClient.invalidateQueries({ queryKey: ['chat', 'conversations'] }));
  return result;
}

async function openChatOffline(adapters) {
  await act(async () => adapters.network.emitChange(false));
  fireEvent.press(screen.getByText('Open'));
}

it('shows a blocked chat as closed offline', async () => {
  const { adapters, queryClient } = await renderOutdatedChat(OPEN_CHAT_ROUTES, createClosedChatRoutes());
  await waitFor(() => expect(isCachedAsClosed(queryClient, 'user-tom')).toBe(true));

  await openChatOffline(adapters);

  expect(screen.getByText('This chat is closed')).toBeOnTheScreen();
});

it('erases the cached messages of a blocked chat', async () => {
  const { queryClient } = await renderOutdatedChat(OPEN_CHAT_ROUTES, createClosedChatRoutes());

  await waitFor(() => expect(queryClient.getQueryData(['chat', 'messages', 'user-tom'])).toEqual([]));
});

it('shows the history offline after the block is lifted', async () => {
  const { adapters, queryClient } = await renderOutdatedChat(createClosedChatRoutes(), OPEN_CHAT_ROUTES);
  await waitFor(() => expect(isCachedAsClosed(queryClient, 'user-tom')).toBe(false));

  await openChatOffline(adapters);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});
