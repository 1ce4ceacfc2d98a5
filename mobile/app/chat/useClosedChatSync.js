import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isCachedAsClosed, refreshChat } from './queries';

/**
 * Refetches each chat that leaves `conversations` or returns to it. The server sends no event when a chat
 * closes or reopens, so the list is the only sign that its cached copy is out of date.
 *
 * @param {import('../../services/api/schema').ConversationSummary[]} conversations The unfiltered list.
 */
export function useClosedChatSync(conversations) {
  const queryClient = useQueryClient();
  const previousPeerIdsRef = useRef([]);

  useEffect(() => {
    const peerIds = conversations.map(({ peer }) => peer.id);
    const removedPeerIds = previousPeerIdsRef.current.filter((peerId) => !peerIds.includes(peerId));
    const reopenedPeerIds = peerIds.filter((peerId) => isCachedAsClosed(queryClient, peerId));
    previousPeerIdsRef.current = peerIds;
    for (const peerId of [...removedPeerIds, ...reopenedPeerIds]) refreshChat(queryClient, peerId);
  }, [conversations, queryClient]);
}
