import { apiClient } from './client';

/** @returns {Promise<{items: import('./schema').NotificationSummary[], nextCursor: string | null}>} */
export async function fetchNotifications(cursor) {
  return (await apiClient.get('/notifications', { params: { cursor } })).data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function fetchUnreadCounts() {
  return (await apiClient.get('/me/unread-counts')).data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markNotificationRead(notificationId) {
  return (await apiClient.post(`/notifications/${notificationId}/read`)).data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markAllNotificationsRead() {
  return (await apiClient.post('/notifications/read')).data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markSubjectRead(subjectId) {
  return (await apiClient.post('/notifications/read', undefined, { params: { subjectId } })).data;
}

export async function registerPushToken(token) {
  await apiClient.put('/me/push-token', { token });
}
