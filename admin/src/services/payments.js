import { apiClient } from './client';

export function fetchPaymentCounts() {
  return apiClient.get('/admin/payments/counts');
}

export function fetchHolds(params) {
  return apiClient.get('/admin/payments/holds', { params });
}

export function fetchOutgoingTransfers(params) {
  return apiClient.get('/admin/payments/outgoing', { params });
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

export function markTransferPaid(transferId) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/paid`);
}

export function markTransferFailed(transferId, note) {
  return apiClient.post(`/admin/payments/outgoing/${transferId}/failed`, { note });
}

export function correctRecipient(transferId, details) {
  return apiClient.put(`/admin/payments/outgoing/${transferId}/recipient`, details);
}
