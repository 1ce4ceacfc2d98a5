import { apiClient } from './client';

/** @returns {Promise<import('./schema').Rewards>} */
export async function fetchRewards() {
  return (await apiClient.get('/me/rewards')).data;
}

/** @returns {Promise<import('./schema').PublicRewards>} */
export async function fetchPublicRewards(userId) {
  return (await apiClient.get(`/users/${userId}/rewards`)).data;
}

/** @returns {Promise<{items: import('./schema').XpEventSummary[], nextCursor: string | null}>} */
export async function fetchXpEvents(cursor) {
  return (await apiClient.get('/me/xp-events', { params: { cursor } })).data;
}

export async function recordStreakDay(timeZone) {
  await apiClient.post('/me/streak-days', { timeZone });
}

/** @returns {Promise<import('./schema').Celebrations>} */
export async function claimCelebrations() {
  return (await apiClient.post('/me/celebrations/claim')).data;
}
