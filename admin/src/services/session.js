import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from './queryClient';

export const useSessionStore = create(persist(() => ({ token: null }), { name: 'fairlead.admin.session' }));

export function startSession(token) {
  useSessionStore.setState({ token });
}

/** Ends the session in this browser. It does not call the server. */
export function endSession() {
  useSessionStore.setState({ token: null });
  queryClient.clear();
}
