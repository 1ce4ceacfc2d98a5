import { fetchConversations } from '../../services/api/chat';
import { startOutboxSender } from '../../services/outboxSender';
import { addConnectListener } from '../../services/socket';
import { getContractOptions } from '../contracts/queries';
import { cacheMessages } from './messageCache';
import { getConversationOptions, getMessagesOptions } from './queries';

/** Stores every unread chat, so that a minute of signal is enough to read them all later. */
async function prefetchUnreadChats(queryClient) {
  let cursor = null;
  do {
    const page = await fetchConversations({ filter: 'unread', cursor });
    const chatQueries = page.items.flatMap(({ peer, contract }) => [
      getConversationOptions(peer.id),
      getMessagesOptions(peer.id),
      ...(contract ? [getContractOptions(contract.id)] : []),
    ]);
    await Promise.all(chatQueries.map((options) => queryClient.prefetchQuery(options)));
    cursor = page.nextCursor;
  } while (cursor);
}

/**
 * Sends the outbox, and fetches missed messages after each connection.
 *
 * @returns {() => void} Stops both.
 */
export function startChatSync(queryClient) {
  const stopOutboxSender = startOutboxSender((peerId, message) =>
    cacheMessages(queryClient, peerId, [message]),
  );
  // A failed prefetch needs no handling: the next connection repeats it, and so does opening the chat.
  const removeConnectListener = addConnectListener(() =>
    Promise.allSettled([prefetchUnreadChats(queryClient)]),
  );
  return () => {
    removeConnectListener();
    stopOutboxSender();
  };
}
