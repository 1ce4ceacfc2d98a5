import { useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, createReport, fetchBlockedUsers, unblockUser } from '../../services/api/moderation';
import { usePagedQuery } from '../../services/usePagedQuery';

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: ['moderation', 'blockedUsers'], fetchPage: fetchBlockedUsers });
}

/** A block changes search, the feed, chats and the network, so it invalidates every query. */
function useBlockMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}

export function useBlockUser() {
  return useBlockMutation(blockUser);
}

export function useUnblockUser() {
  return useBlockMutation(unblockUser);
}

export function useCreateReport() {
  return useMutation({ mutationFn: createReport, meta: { showErrorToast: false, playHaptic: true } });
}
