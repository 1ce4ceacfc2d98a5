import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  fetchConversation,
  fetchConversationPeer,
  fetchConversations,
  fetchRecipients,
  markConversationRead,
} from '../../services/api/chat';
import { usePagedQuery } from '../../services/usePagedQuery';
import { UNREAD_COUNTS_KEY } from '../notifications/queries';
import { getMessagesKey, loadMessagesBefore, loadMissedMessages, trimCachedMessages } from './messageCache';

const CONVERSATIONS_KEY = ['chat', 'conversations'];
const REFRESH_DELAY_MS = 200;

const clientsAwaitingRefresh = new WeakSet();

/** Refetches the conversation list and the unread counts, once for a burst of calls. */
export function scheduleConversationRefresh(queryClient) {
  if (clientsAwaitingRefresh.has(queryClient)) return;
  clientsAwaitingRefresh.add(queryClient);
  setTimeout(() => {
    clientsAwaitingRefresh.delete(queryClient);
    queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
    queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_KEY });
  }, REFRESH_DELAY_MS);
}

/** Resolves to null for a closed chat and erases its messages. Unlike an error, null is stored for offline use. */
async function loadConversation(queryClient, peerId) {
  try {
    return await fetchConversation(peerId);
  } catch (error) {
    if (error.code !== 'conversation_unavailable') throw error;
    queryClient.setQueryData(getMessagesKey(peerId), []);
    return null;
  }
}

function getConversationOptions(peerId) {
  return { queryKey: ['chat', 'detail', peerId], queryFn: ({ client }) => loadConversation(client, peerId) };
}

function getMessagesOptions(peerId) {
  return {
    queryKey: getMessagesKey(peerId),
    queryFn: ({ client }) => loadMissedMessages(client, peerId),
    // Structural sharing compares by index, so a new first message would copy every other one.
    structuralSharing: false,
  };
}

/** Fetches and caches the header and the messages of a chat, whether or not it is on screen. */
export function refreshChat(queryClient, peerId) {
  return Promise.all([
    queryClient.prefetchQuery(getConversationOptions(peerId)),
    queryClient.prefetchQuery(getMessagesOptions(peerId)),
  ]);
}

export function isCachedAsClosed(queryClient, peerId) {
  return queryClient.getQueryData(getConversationOptions(peerId).queryKey) === null;
}

export function useConversations({ filter, query }) {
  return usePagedQuery({
    queryKey: [...CONVERSATIONS_KEY, filter, query],
    fetchPage: (cursor) => fetchConversations({ filter, query, cursor }),
    meta: { persist: query === '' },
  });
}

export function useRecipients(query) {
  return usePagedQuery({
    queryKey: ['chat', 'recipients', query],
    fetchPage: (cursor) => fetchRecipients({ query, cursor }),
    meta: { persist: query === '' },
  });
}

export function useConversationPeer(conversationId) {
  return useQuery({
    queryKey: ['chat', 'peer', conversationId],
    queryFn: () => fetchConversationPeer(conversationId),
    enabled: conversationId !== undefined,
    staleTime: 'static',
  });
}

/** The data is null when a block, a suspension or a deleted account has closed the chat. */
export function useConversation(peerId) {
  return useQuery(getConversationOptions(peerId));
}

export function useMessages(peerId) {
  const queryClient = useQueryClient();
  useEffect(() => () => trimCachedMessages(queryClient, peerId), [peerId, queryClient]);
  return useQuery(getMessagesOptions(peerId));
}

export function useLoadOlderMessages(peerId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (beforeSequence) => loadMessagesBefore(queryClient, peerId, beforeSequence),
    meta: { showErrorToast: false },
  });
}

export function useMarkConversationRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markConversationRead,
    onSuccess: () => scheduleConversationRefresh(queryClient),
    meta: { showErrorToast: false },
  });
}
