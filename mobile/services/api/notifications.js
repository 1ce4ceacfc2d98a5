import { apiClient } from './client';

/** @returns {Promise<{items: import('./schema').NotificationSummary[], nextCursor: string | null}>} */
export async function fetchNotifications(cursor) {
  const response = await apiClient.get('/notifications', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function fetchUnreadCounts() {
  const response = await apiClient.get('/me/unread-counts');
  return response.data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markNotificationRead(notificationId) {
  const response = await apiClient.post(`/notifications/${notificationId}/read`);
  return response.data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markAllNotificationsRead() {
  const response = await apiClient.post('/notifications/read');
  return response.data;
}

/** @returns {Promise<import('./schema').UnreadCounts>} */
export async function markSubjectRead(subjectId) {
  const response = await apiClient.post('/notifications/read', undefined, { params: { subjectId } });
  return response.data;
}

export async function registerPushToken(token) {
  await apiClient.put('/me/push-token', { token });
}
