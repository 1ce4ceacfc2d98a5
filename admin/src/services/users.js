import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';

export function fetchAccounts(params) {
  return apiClient.get('/admin/users', { params });
}

export function useAccountDetail(userId) {
  return useQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: () => apiClient.get(`/admin/users/${userId}`),
  });
}

export function updateSuspension(userId, { suspended, note }) {
  return apiClient.put(`/admin/users/${userId}/suspension`, { suspended, note });
}
