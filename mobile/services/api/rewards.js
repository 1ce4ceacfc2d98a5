import { apiClient } from './client';

/** @returns {Promise<import('./schema').Rewards>} */
export async function fetchRewards() {
  const response = await apiClient.get('/me/rewards');
  return response.data;
}

/** @returns {Promise<import('./schema').PublicRewards>} */
export async function fetchPublicRewards(userId) {
  const response = await apiClient.get(`/users/${userId}/rewards`);
  return response.data;
}

/** @returns {Promise<{items: import('./schema').XpEventSummary[], nextCursor: string | null}>} */
export async function fetchXpEvents(cursor) {
  const response = await apiClient.get('/me/xp-events', { params: { cursor } });
  return response.data;
}

export async function recordStreakDay(timeZone) {
  await apiClient.post('/me/streak-days', { timeZone });
}

/** @returns {Promise<import('./schema').Celebrations>} */
export async function claimCelebrations() {
  const response = await apiClient.post('/me/celebrations/claim');
  return response.data;
}
