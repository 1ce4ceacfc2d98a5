import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConversations } from './queries';
import { startChatSync } from './startChatSync';
import { useClosedChatSync } from './useClosedChatSync';

/** Sends the outbox and keeps the stored chats current, whichever screen is open. */
export default function ChatSync() {
  const queryClient = useQueryClient();
  const { items: conversations } = useConversations({ filter: 'all', query: '' });
  useClosedChatSync(conversations);
  useEffect(() => startChatSync(queryClient), [queryClient]);
  return null;
}
