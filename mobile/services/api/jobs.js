import { apiClient } from './client';

/** @returns {Promise<import('./schema').JobDetail>} */
export async function fetchJob(jobId) {
  const response = await apiClient.get(`/jobs/${jobId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').PageOwnJob>} */
export async function fetchMyJobs({ state, cursor }) {
  const response = await apiClient.get('/me/jobs', { params: { state, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageJobSummary>} */
export async function fetchEmployerJobs(userId, { cursor }) {
  const response = await apiClient.get(`/users/${userId}/jobs`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageJobSummary>} */
export async function fetchOrganizationJobs(organizationId, { cursor }) {
  const response = await apiClient.get(`/organizations/${organizationId}/jobs`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').JobQuote>} */
export async function fetchJobQuote({ rateMinor, employerCoversFee }) {
  const response = await apiClient.get('/job-quote', { params: { rateMinor, employerCoversFee } });
  return response.data;
}

/**
 * @param {import('./schema').NewJobInput} details
 * @returns {Promise<import('./schema').JobDetail>}
 */
export async function createJob(details) {
  const response = await apiClient.post('/jobs', details);
  return response.data;
}

/**
 * @param {import('./schema').JobInput} details
 * @returns {Promise<import('./schema').JobDetail>}
 */
export async function updateJob(jobId, details) {
  const response = await apiClient.put(`/jobs/${jobId}`, details);
  return response.data;
}

export async function closeJob(jobId) {
  await apiClient.post(`/jobs/${jobId}/close`);
}

export async function deleteDraft(jobId) {
  await apiClient.delete(`/jobs/${jobId}`);
}
