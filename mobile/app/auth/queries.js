import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchConfig } from '../../services/api/auth';
import { deleteCurrentSession, fetchCurrentUser, updateMode } from '../../services/api/currentUser';
import { endSession, useUserId } from '../../stores/session';

export const CURRENT_USER_KEY = ['me'];

/** Fetches the sign-in channels, the legal links and the support address. It needs no session. */
export function useConfigQuery() {
  return useQuery({ queryKey: ['config'], queryFn: fetchConfig });
}

export function useCurrentUserQuery() {
  const userId = useUserId();
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: fetchCurrentUser,
    enabled: userId !== null,
    // Most components read this query, so mounting one refetches it only after an invalidation.
    refetchOnMount: (query) => query.state.isInvalidated,
  });
}

/** Returns the response of `GET /me`. It is loaded before any signed-in screen renders. */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}

export function useSwitchMode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMode,
    onSuccess: (user) => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}

/** Revokes the session on the server when it is reachable, and ends it on this device either way. */
export function useSignOut() {
  return useMutation({
    mutationFn: deleteCurrentSession,
    onSettled: () => endSession(),
    meta: { showErrorToast: false },
  });
}
