import { apiClient } from './client';

export function fetchDisputes(params) {
  return apiClient.get('/admin/disputes', { params });
}

export function fetchDisputeCase(contractId) {
  return apiClient.get(`/admin/disputes/${contractId}`);
}

export function fetchDisputeMessages(contractId, params) {
  return apiClient.get(`/admin/disputes/${contractId}/messages`, { params });
}

/** @param {{resolution: 'release' | 'refund', note: string}} decision */
export function resolveDispute(contractId, decision) {
  return apiClient.post(`/admin/disputes/${contractId}/resolution`, decision);
}
