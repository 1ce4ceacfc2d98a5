import { apiClient } from './client';

export function fetchDashboard() {
  return apiClient.get('/admin/dashboard');
}

export function refreshDashboard() {
  return apiClient.post('/admin/dashboard/refresh');
}
