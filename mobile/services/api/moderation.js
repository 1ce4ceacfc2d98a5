import { apiClient } from './client';

/** @param {import('./schema').ReportRequest} report */
export async function createReport(report) {
  await apiClient.post('/reports', report);
}

/** @returns {Promise<import('./schema').PageBlockedUser>} */
export async function fetchBlockedUsers(cursor) {
  const response = await apiClient.get('/blocks', { params: { cursor } });
  return response.data;
}

export async function blockUser(userId) {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}
