import { apiClient } from './client';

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
