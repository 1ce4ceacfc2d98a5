import { apiClient } from './client';

/** @returns {Promise<import('./schema').Catalog>} */
export async function fetchCatalog() {
  const response = await apiClient.get('/catalog');
  return response.data;
}
