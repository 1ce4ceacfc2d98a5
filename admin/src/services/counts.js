import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the number of items that wait in each queue, or undefined while it loads. */
export function useQueueCounts() {
  const query = useQuery({
    queryKey: ['counts'],
    queryFn: () => apiClient.get('/admin/counts'),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return query.data;
}
