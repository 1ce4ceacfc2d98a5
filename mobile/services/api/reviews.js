import { apiClient } from './client';

/** @returns {Promise<import('./schema').ContractReviews>} */
export async function fetchContractReviews(contractId) {
  const response = await apiClient.get(`/contracts/${contractId}/reviews`);
  return response.data;
}

/**
 * @param {string} contractId
 * @param {import('./schema').ReviewInput} review
 * @returns {Promise<import('./schema').ContractReviews>}
 */
export async function createReview(contractId, review) {
  const response = await apiClient.post(`/contracts/${contractId}/reviews`, review);
  return response.data;
}

/** @returns {Promise<import('./schema').ReviewPrompt>} */
export async function fetchReviewPrompt() {
  const response = await apiClient.get('/me/review-prompt');
  return response.data;
}

export async function markReviewPromptShown(contractId) {
  await apiClient.delete(`/contracts/${contractId}/review-prompt`);
}

/** @returns {Promise<import('./schema').PageReviewSummary>} */
export async function fetchReviews(userId, cursor) {
  const response = await apiClient.get(`/users/${userId}/reviews`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').RatingBreakdown>} */
export async function fetchRatingBreakdown(userId) {
  const response = await apiClient.get(`/users/${userId}/rating`);
  return response.data;
}

/** @returns {Promise<import('./schema').PageCompletedJob>} */
export async function fetchJobHistory(userId, cursor) {
  const response = await apiClient.get(`/users/${userId}/job-history`, { params: { cursor } });
  return response.data;
}
