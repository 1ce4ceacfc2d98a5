import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';

/** Downloads `url`, an API path such as a `photoUrl`, as a Blob. An `<img>` cannot send the bearer token. */
export function useFile(url) {
  return useQuery({
    queryKey: ['files', url],
    queryFn: () => apiClient.get(url, { baseURL: '/', responseType: 'blob' }),
    enabled: Boolean(url),
    staleTime: 'static',
  });
}
