import { emitWithAck } from '../socket';
import { apiClient } from './client';

/** @returns {Promise<{items: import('./schema').ConversationSummary[], nextCursor: string | null}>} */
export async function fetchConversations({ filter, query, cursor }) {
  const response = await apiClient.get('/conversations', { params: { filter, query, cursor } });
  return response.data;
}

/** @returns {Promise<{items: import('./schema').UserSummary[], nextCursor: string | null}>} */
export async function fetchRecipients({ query, cursor }) {
  const response = await apiClient.get('/conversations/recipients', { params: { query, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').ConversationPeer>} */
export async function fetchConversationPeer(conversationId) {
  const response = await apiClient.get(`/conversations/${conversationId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').ConversationDetail>} */
export async function fetchConversation(peerId) {
  const response = await apiClient.get(`/conversations/with/${peerId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').ChatMessage[]>} The messages below `beforeSequence`, newest first. */
export async function fetchMessages(peerId, { beforeSequence, limit }) {
  const params = { cursor: beforeSequence, limit };
  const response = await apiClient.get(`/conversations/with/${peerId}/messages`, { params });
  return response.data.items;
}

export async function markConversationRead({ peerId, sequence }) {
  await apiClient.put(`/conversations/with/${peerId}/read-mark`, { sequence });
}

/** @returns {Promise<import('./schema').ChatMessage>} The same message for a repeated `clientId`. */
export function sendMessage({ recipientId, clientId, body }) {
  return emitWithAck('message:send', { recipientId, clientId, body });
}
