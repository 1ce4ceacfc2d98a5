import { fetchMessages } from '../../services/api/chat';

const LATEST_PAGE_SIZE = 30;
const OLDER_PAGE_SIZE = 100;
// Keeps a chat below the size at which the query cache stops storing it on the device.
const RETAINED_MESSAGE_COUNT = 500;

/** The value under this key is the known messages of one chat, newest first. */
export function getMessagesKey(peerId) {
  return ['chat', 'messages', peerId];
}

/** Returns the sequence just above the newest gap in `messages`, or undefined when there is none. */
export function findGap(messages) {
  return messages.find((message, index) => messages[index + 1]?.sequence < message.sequence - 1)?.sequence;
}

/** A known message keeps its identity, so that its row does not render again. Only a removal replaces it. */
function mergeMessages(knownMessages, newMessages) {
  const messagesBySequence = new Map(knownMessages.map((message) => [message.sequence, message]));
  newMessages
    .filter((message) => message.removed || !messagesBySequence.has(message.sequence))
    .forEach((message) => messagesBySequence.set(message.sequence, message));
  return [...messagesBySequence.values()].sort((left, right) => right.sequence - left.sequence);
}

/** Adds `messages` to the cached chat, and returns all of it. */
export function cacheMessages(queryClient, peerId, messages) {
  return queryClient.setQueryData(getMessagesKey(peerId), (known = []) => mergeMessages(known, messages));
}

export async function loadMessagesBefore(queryClient, peerId, beforeSequence) {
  const messages = await fetchMessages(peerId, { beforeSequence, limit: OLDER_PAGE_SIZE });
  return cacheMessages(queryClient, peerId, messages);
}

/** Loads the latest messages and every missed one. Each page is cached at once, so a retry resumes. */
export async function loadMissedMessages(queryClient, peerId) {
  let messages = cacheMessages(queryClient, peerId, await fetchMessages(peerId, { limit: LATEST_PAGE_SIZE }));
  let requestedGap;
  while (findGap(messages) && findGap(messages) !== requestedGap) {
    requestedGap = findGap(messages);
    messages = await loadMessagesBefore(queryClient, peerId, requestedGap);
  }
  return messages;
}

export function trimCachedMessages(queryClient, peerId) {
  const queryKey = getMessagesKey(peerId);
  const messages = queryClient.getQueryData(queryKey);
  if (messages?.length > RETAINED_MESSAGE_COUNT) {
    queryClient.setQueryData(queryKey, messages.slice(0, RETAINED_MESSAGE_COUNT));
  }
}
