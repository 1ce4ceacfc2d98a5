import { apiClient } from './client';

export function fetchAuditEntries(params) {
  return apiClient.get('/admin/audit-entries', { params });
}
