import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageJobAlertSummary>} The per-user limit fits in one page. */
export async function fetchJobAlerts() {
  const response = await apiClient.get('/me/job-alerts');
  return response.data;
}

/** @returns {Promise<import('./schema').JobAlertSummary>} */
export async function createJobAlert(searchParams) {
  const response = await apiClient.post('/me/job-alerts', searchParams);
  return response.data;
}

export async function deleteJobAlert(alertId) {
  await apiClient.delete(`/me/job-alerts/${alertId}`);
}

/** @returns {Promise<import('./schema').Bookmarks>} */
export async function fetchBookmarks() {
  const response = await apiClient.get('/me/bookmarks');
  return response.data;
}

/** @returns {Promise<import('./schema').PageJobSummary>} */
export async function fetchSavedJobs(cursor) {
  const response = await apiClient.get('/me/saved-jobs', { params: { cursor } });
  return response.data;
}

export async function addSavedJob(jobId) {
  await apiClient.put(`/me/saved-jobs/${jobId}`);
}

export async function removeSavedJob(jobId) {
  await apiClient.delete(`/me/saved-jobs/${jobId}`);
}

/** @returns {Promise<import('./schema').PageShortlistedCrew>} */
export async function fetchShortlist(cursor) {
  const response = await apiClient.get('/me/shortlist', { params: { cursor } });
  return response.data;
}

export async function addToShortlist(crewId) {
  await apiClient.put(`/me/shortlist/${crewId}`);
}

export async function removeFromShortlist(crewId) {
  await apiClient.delete(`/me/shortlist/${crewId}`);
}

/** @returns {Promise<import('./schema').ShortlistNote>} */
export async function fetchShortlistNote(crewId) {
  const response = await apiClient.get(`/me/shortlist/${crewId}/note`);
  return response.data;
}

export async function updateShortlistNote(crewId, { note }) {
  await apiClient.put(`/me/shortlist/${crewId}/note`, { note });
}
