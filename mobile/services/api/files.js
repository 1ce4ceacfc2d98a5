import { apiClient, getServerUrl } from './client';

/** Resolves with the file at a `photoUrl` as a `data:` URL, for a renderer that cannot send the bearer token. */
export async function fetchDataUrl(path) {
  const response = await apiClient.get(path, { baseURL: getServerUrl(), responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(response.data);
  });
}
