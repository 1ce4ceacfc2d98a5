import { apiClient } from './client';
import { usePagedQuery } from './usePagedQuery';

export function fetchPaymentCounts() {
  return apiClient.get('/admin/payments/counts');
}

export function fetchHolds(params) {
  return apiClient.get('/admin/payments/holds', { params });
}

/** @param {{state: string, query?: string, limit?: number}} filters */
export function useOutgoingTransfers(filters) {
  return usePagedQuery({
    queryKey: ['payments', 'outgoing', filters],
    fetchPage: (cursor) => apiClient.get('/admin/payments/outgoing', { params: { ...filters, cursor } }),
  });
}

export function fetchFailedSettlements(cursor) {
  return apiClient.get('/admin/payments/failed-settlements', { params: { cursor } });
}

export function recordIncomingTransfer(credit) {
  return apiClient.post('/admin/payments/incoming', credit);
}

export function exportTransfers(transferIds) {
  return apiClient.post('/admin/payments/exports', { transferIds });
}

export function downloadExport(exportId, note) {
  return apiClient.post(`/admin/payments/exports/${exportId}/downloads`, { note });
}

export function markTransferPaid(transferId, bankTransactionId) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/paid`, { bankTransactionId });
}

export function markTransferFailed(transferId, note) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/failed`, { note });
}

export function markTransferReturned(transferId, { bankTransactionId, note }) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/returned`, { bankTransactionId, note });
}

export function approveRetry(transferId) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/approval`);
}

export function markPreviousAttemptPaid(transferId, bankTransactionId) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/previous-attempt/paid`, {
    bankTransactionId,
  });
}

export function correctRecipient(transferId, details) {
  return apiClient.put(`/admin/payments/outgoing/${transferId}/recipient`, details);
}
