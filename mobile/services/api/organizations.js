import { apiClient, uploadFile } from './client';

/** @returns {Promise<import('./schema').PageOrganizationSummary>} */
export async function fetchManagedOrganizations({ limit }) {
  const response = await apiClient.get('/me/organizations', { params: { limit } });
  return response.data;
}

/**
 * @param {import('./schema').OrganizationInput} details
 * @returns {Promise<import('./schema').OrganizationSummary>}
 */
export async function createOrganization(details) {
  const response = await apiClient.post('/organizations', details);
  return response.data;
}

/** @returns {Promise<import('./schema').PageOrganizationListing>} */
export async function fetchOrganizations({ query, following, cursor }) {
  const response = await apiClient.get('/organizations', { params: { query, following, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').OrganizationDetail>} */
export async function fetchOrganization(organizationId) {
  const response = await apiClient.get(`/organizations/${organizationId}`);
  return response.data;
}

export async function updateOrganization(organizationId, details) {
  await apiClient.put(`/organizations/${organizationId}`, details);
}

/** A null `file` deletes the photo. */
export async function setOrganizationPhoto(organizationId, file) {
  const path = `/organizations/${organizationId}/photo`;
  await (file ? uploadFile(path, file, { method: 'put' }) : apiClient.delete(path));
}

export async function setFollowing(organizationId, following) {
  await apiClient.request({
    method: following ? 'put' : 'delete',
    url: `/organizations/${organizationId}/follow`,
  });
}

export async function addManager(organizationId, userId) {
  await apiClient.put(`/organizations/${organizationId}/managers/${userId}`);
}

export async function removeManager(organizationId, userId) {
  await apiClient.delete(`/organizations/${organizationId}/managers/${userId}`);
}
