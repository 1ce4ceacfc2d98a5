import { create } from 'zustand';

/** `endReason` is the API error code that ended the last session, or null after a sign-out. */
export const useSessionStore = create(() => ({ token: null, userId: null, endReason: null }));

/** @param {{token: string, userId: string}} session The response of `POST /auth/sessions`. */
export function startSession({ token, userId }) {
  useSessionStore.setState({ token, userId, endReason: null });
}

/** Ends the session on this device. It does not call the server. */
export function endSession(endReason = null) {
  useSessionStore.setState({ token: null, userId: null, endReason });
}

export function getSessionToken() {
  return useSessionStore.getState().token;
}

export function useUserId() {
  return useSessionStore((state) => state.userId);
}

/** Calls `listener` whenever a session ends, and returns the function that unsubscribes it. */
export function addSessionEndListener(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token !== null && state.token !== previousState.token) listener();
  });
}
