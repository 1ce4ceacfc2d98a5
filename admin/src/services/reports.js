import { apiClient } from './client';

export function fetchReports(params) {
  return apiClient.get('/admin/reports', { params });
}

export function resolveReport(reportId, { action, note }) {
  return apiClient.post(`/admin/reports/${reportId}/resolution`, { action, note });
}
