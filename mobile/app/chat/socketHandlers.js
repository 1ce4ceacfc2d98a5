import { useSessionStore } from '../../stores/session';
import { getContractOptions } from '../contracts/queries';
import { cacheMessages, findGap, getMessagesKey } from './messageCache';
import { refreshChat, scheduleConversationRefresh } from './queries';

function getPeerId({ participantIds }) {
  return participantIds.find((userId) => userId !== useSessionStore.getState().userId);
}

function handleNewMessage(queryClient, event) {
  const peerId = getPeerId(event);
  const messages = cacheMessages(queryClient, peerId, [event.message]);
  const isFirstCachedMessage = messages.length === 1;
  if (isFirstCachedMessage || findGap(messages)) refreshChat(queryClient, peerId);
  if (event.message.kind === 'offer') queryClient.prefetchQuery(getContractOptions(event.message.contractId));
  scheduleConversationRefresh(queryClient);
}

function handleMessageUpdate(queryClient, event) {
  queryClient.setQueryData(getMessagesKey(getPeerId(event)), (messages) =>
    messages?.map((message) => (message.id === event.message.id ? event.message : message)),
  );
  scheduleConversationRefresh(queryClient);
}

export default {
  'message:new': handleNewMessage,
  'message:update': handleMessageUpdate,
  'conversation:read': scheduleConversationRefresh,
};
