import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConversations } from './queries';
import { startChatSync } from './startChatSync';

/** Sends the outbox and keeps the stored chats current, whichever screen is open. */
export default function ChatSync() {
  const queryClient = useQueryClient();
  useConversations({ filter: 'all', query: '' });
  useEffect(() => startChatSync(queryClient), [queryClient]);
  return null;
}
