import { apiClient } from './client';

/** @returns {Promise<import('./schema').NetworkCounts>} */
export async function fetchNetworkCounts() {
  const response = await apiClient.get('/network/counts');
  return response.data;
}

/** @returns {Promise<import('./schema').PageConnectedUser>} */
export async function fetchConnections({ query, cursor }) {
  const response = await apiClient.get('/network/connections', { params: { query, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageConnectedUser>} */
export async function fetchConnectionRequests(cursor) {
  const response = await apiClient.get('/network/requests', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageSuggestedUser>} */
export async function fetchSuggestedUsers() {
  const response = await apiClient.get('/network/suggestions');
  return response.data;
}

/** @returns {Promise<import('./schema').Relationship>} */
export async function fetchRelationship(userId) {
  const response = await apiClient.get(`/users/${userId}/connection`);
  return response.data;
}

/** @returns {Promise<import('./schema').Relationship>} */
export async function requestConnection(userId) {
  const response = await apiClient.put(`/users/${userId}/connection`);
  return response.data;
}

/** @returns {Promise<import('./schema').Relationship>} */
export async function acceptConnection(userId) {
  const response = await apiClient.post(`/users/${userId}/connection/accept`);
  return response.data;
}

/** @returns {Promise<import('./schema').Relationship>} */
export async function deleteConnection(userId) {
  const response = await apiClient.delete(`/users/${userId}/connection`);
  return response.data;
}
