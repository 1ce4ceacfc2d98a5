import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageApplicationWithJob>} */
export async function fetchMyApplications({ cursor }) {
  const response = await apiClient.get('/me/applications', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageApplicant>} */
export async function fetchApplicants(jobId, { cursor }) {
  const response = await apiClient.get(`/jobs/${jobId}/applications`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').ApplicationSummary>} */
export async function applyToJob(jobId, { note }) {
  const response = await apiClient.post(`/jobs/${jobId}/applications`, { note });
  return response.data;
}

export async function withdrawApplication(jobId) {
  await apiClient.post(`/jobs/${jobId}/applications/withdraw`);
}

export async function declineApplication(jobId, crewId) {
  await apiClient.post(`/jobs/${jobId}/applications/${crewId}/decline`);
}

export async function markApplicationsViewed(jobId, crewIds) {
  await apiClient.post(`/jobs/${jobId}/applications/views`, { crewIds });
}
