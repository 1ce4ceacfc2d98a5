import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import {
  fetchNotifications,
  fetchUnreadCounts,
  markAllNotificationsRead,
  markNotificationRead,
  markSubjectRead,
  registerPushToken,
} from '../../services/api/notifications';
import { usePagedQuery } from '../../services/usePagedQuery';

export const UNREAD_COUNTS_KEY = ['notifications', 'unreadCounts'];
const INBOX_KEY = ['notifications', 'inbox'];
const PERMISSION_KEY = ['notifications', 'permission'];

export function applyUnreadCounts(queryClient, unreadCounts) {
  queryClient.setQueryData(UNREAD_COUNTS_KEY, unreadCounts);
  return queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

export function useNotifications() {
  return usePagedQuery({ queryKey: INBOX_KEY, fetchPage: fetchNotifications });
}

export function useUnreadCountsQuery() {
  return useQuery({ queryKey: UNREAD_COUNTS_KEY, queryFn: fetchUnreadCounts });
}

function useReadMarkMutation(mutationFn, { showErrorToast }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (unreadCounts) => applyUnreadCounts(queryClient, unreadCounts),
    meta: { showErrorToast },
  });
}

export function useMarkNotificationRead() {
  return useReadMarkMutation(markNotificationRead, { showErrorToast: false });
}

export function useMarkSubjectRead() {
  return useReadMarkMutation(markSubjectRead, { showErrorToast: false });
}

export function useMarkAllNotificationsRead() {
  return useReadMarkMutation(markAllNotificationsRead, { showErrorToast: true });
}

/** Returns the permission state. It is read again on each return to the foreground, as from the settings. */
export function usePushPermission() {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}

export function useRequestPushPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}

/** A device may have no token, and a failure is silent: the inbox and the badge work without one. */
export function useRegisterPushToken() {
  const { notifications } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const pushToken = await notifications.getPushToken();
      if (pushToken) await registerPushToken(pushToken.token);
    },
    meta: { showErrorToast: false },
  });
}
