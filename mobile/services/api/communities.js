import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageCommunityDetail>} */
export async function fetchCommunities({ query, joined, cursor, limit }) {
  const response = await apiClient.get('/communities', { params: { query, joined, cursor, limit } });
  return response.data;
}

/** @returns {Promise<import('./schema').CommunityDetail>} */
export async function fetchCommunity(communityId) {
  const response = await apiClient.get(`/communities/${communityId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').PageUserSummary>} */
export async function fetchMembers(communityId, cursor) {
  const response = await apiClient.get(`/communities/${communityId}/members`, { params: { cursor } });
  return response.data;
}

/**
 * @param {import('./schema').CommunityInput} details
 * @returns {Promise<import('./schema').CommunityDetail>}
 */
export async function createCommunity(details) {
  const response = await apiClient.post('/communities', details);
  return response.data;
}

/**
 * @param {string} communityId
 * @param {import('./schema').CommunityInput} details
 * @returns {Promise<import('./schema').CommunityDetail>}
 */
export async function updateCommunity(communityId, details) {
  const response = await apiClient.put(`/communities/${communityId}`, details);
  return response.data;
}

/** @returns {Promise<import('./schema').CommunityDetail>} */
export async function setMembership(communityId, joined) {
  const response = await apiClient.request({
    method: joined ? 'put' : 'delete',
    url: `/communities/${communityId}/membership`,
  });
  return response.data;
}
