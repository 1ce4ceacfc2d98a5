import { createContext, useContext } from 'react';

export const UnreadCountsContext = createContext({ messages: 0, notifications: 0 });

export function useUnreadCounts() {
  return useContext(UnreadCountsContext);
}
