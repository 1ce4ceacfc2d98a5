import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageOrganizationSummary>} */
export function fetchManagedOrganizations({ limit }) {
  return apiClient.get('/me/organizations', { params: { limit } });
}

/**
 * @param {import('./schema').OrganizationInput} details
 * @returns {Promise<import('./schema').OrganizationSummary>}
 */
export function createOrganization(details) {
  return apiClient.post('/organizations', details);
}
