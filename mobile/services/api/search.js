import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageJobSummary>} */
export async function searchJobs(params) {
  const response = await apiClient.get('/search/jobs', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').PageCrewSummary>} */
export async function searchCrew(params) {
  const response = await apiClient.get('/search/crew', { params });
  return response.data;
}

/**
 * @param {'jobs' | 'crew'} kind
 * @returns {Promise<import('./schema').ResultCount>}
 */
export async function fetchResultCount(kind, params) {
  const response = await apiClient.get(`/search/${kind}/count`, { params });
  return response.data;
}
