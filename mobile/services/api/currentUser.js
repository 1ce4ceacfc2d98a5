import { apiClient } from './client';

/** @returns {Promise<import('./schema').CurrentUser>} */
export async function fetchCurrentUser() {
  const response = await apiClient.get('/me');
  return response.data;
}

/** @returns {Promise<import('./schema').CurrentUser>} */
export async function updateMode(mode) {
  const response = await apiClient.patch('/me', { mode });
  return response.data;
}

export async function deleteCurrentSession() {
  await apiClient.delete('/auth/sessions/current');
}
