import { apiClient, uploadFile } from './client';

/**
 * @param {import('./schema').OnboardingRequest} request
 * @returns {Promise<import('./schema').CurrentUser>}
 */
export async function createProfile(request) {
  const response = await apiClient.post('/me/profile', request);
  return response.data;
}

/**
 * @param {import('./schema').ProfileUpdate} update
 * @returns {Promise<import('./schema').CurrentUser>}
 */
export async function updateProfile(update) {
  const response = await apiClient.patch('/me/profile', update);
  return response.data;
}

/** @returns {Promise<import('./schema').CurrentUser>} */
export function uploadProfilePhoto(file) {
  return uploadFile('/me/photo', file, { method: 'put' });
}

/** @returns {Promise<import('./schema').CurrentUser>} */
export async function deleteProfilePhoto() {
  const response = await apiClient.delete('/me/photo');
  return response.data;
}

/** @returns {Promise<import('./schema').Availability>} */
export async function fetchAvailability() {
  const response = await apiClient.get('/me/availability');
  return response.data;
}

/**
 * @param {import('./schema').DateRange[]} ranges
 * @returns {Promise<import('./schema').Availability>}
 */
export async function updateAvailability(ranges) {
  const response = await apiClient.put('/me/availability', { ranges });
  return response.data;
}

/** @returns {Promise<import('./schema').PublicProfile>} */
export async function fetchPublicProfile(userId) {
  const response = await apiClient.get(`/profiles/${userId}`);
  return response.data;
}
