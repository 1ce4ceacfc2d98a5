import { fetchConversations } from '../../services/api/chat';
import { startOutboxSender } from '../../services/outboxSender';
import { addConnectListener } from '../../services/socket';
import { getContractOptions } from '../contracts/queries';
import { cacheMessages } from './messageCache';
import { refreshChat } from './queries';

/** Caches every unread chat with its contract, so that it opens offline. */
async function prefetchUnreadChats(queryClient) {
  let cursor = null;
  do {
    const page = await fetchConversations({ filter: 'unread', cursor });
    await Promise.all(
      page.items.flatMap(({ peer, contract }) => [
        refreshChat(queryClient, peer.id),
        contract && queryClient.prefetchQuery(getContractOptions(contract.id)),
      ]),
    );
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
