import { createUserSummary } from './factories';
import { createErrorResponse } from './fakes/api';

const MESSAGES_ROUTE = 'GET /conversations/with/user-tom/messages';

/** A text message from Tom. */
export function createMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: 'user-tom',
    kind: 'text',
    body: `Message ${sequence}`,
    clientId: `client-${sequence}`,
    sentAt: '2027-03-01T12:00:00Z',
    removed: false,
    ...overrides,
  };
}

/** Returns the messages 1 to `count`, newest first. */
export function createMessages(count) {
  return Array.from({ length: count }, (_, index) => createMessage(count - index));
}

export function createMessageEvent(message) {
  return { conversationId: 'conversation-1', participantIds: ['user-maya', 'user-tom'], message };
}

/** The row of the chat with Tom in the conversation list. */
export function createConversation(overrides) {
  return {
    id: 'conversation-1',
    peer: createUserSummary(),
    lastMessage: createMessage(1),
    unreadCount: 0,
    contract: null,
    ...overrides,
  };
}

/** The routes of Maya's chat with Tom, whose history on the server is `messages`. */
export function createChatRoutes(messages = []) {
  return {
    'GET /conversations': { items: [], nextCursor: null },
    'GET /conversations/with/user-tom': {
      peer: createUserSummary(),
      peerPortName: 'Antibes',
      peerIsEmployer: true,
      contractId: null,
      organizationName: null,
    },
    [MESSAGES_ROUTE]: ({ params: { cursor = Infinity, limit } }) => ({
      items: messages.filter((message) => message.sequence < cursor).slice(0, limit),
    }),
    'PUT /conversations/with/user-tom/read-mark': null,
  };
}

/** The routes of Maya's chat with Tom after a block. */
export function createClosedChatRoutes() {
  const refusal = createErrorResponse('conversation_unavailable', { status: 404 });
  return { ...createChatRoutes(), 'GET /conversations/with/user-tom': refusal, [MESSAGES_ROUTE]: refusal };
}
