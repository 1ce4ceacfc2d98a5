import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageJobPick>} */
export async function fetchJobPicks(params) {
  const response = await apiClient.get('/recommendations/jobs', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').PageCrewPick>} */
export async function fetchCrewPicks(jobId, params) {
  const response = await apiClient.get(`/recommendations/jobs/${jobId}/crew`, { params });
  return response.data;
}
