import { apiClient } from './client';

/** @returns {Promise<import('./schema').UrgentJobDefaults>} */
export async function fetchUrgentJobDefaults() {
  const response = await apiClient.get('/daywork/defaults');
  return response.data;
}

/**
 * @param {import('./schema').AudienceInput} details
 * @returns {Promise<import('./schema').AudienceSize>}
 */
export async function fetchAudienceSize(details) {
  const response = await apiClient.post('/daywork/audience', details);
  return response.data;
}

/**
 * @param {import('./schema').UrgentJobInput} details
 * @returns {Promise<import('./schema').FanOutSummary>}
 */
export async function publishUrgentJob(details) {
  const response = await apiClient.post('/daywork/jobs', details);
  return response.data;
}

/** @returns {Promise<import('./schema').FanOutSummary>} */
export async function fetchFanOutSummary(jobId) {
  const response = await apiClient.get(`/daywork/jobs/${jobId}`);
  return response.data;
}
