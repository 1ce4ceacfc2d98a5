import { apiClient, getDownloadRequest, uploadFile } from './client';

/** @returns {Promise<import('./schema').OwnCredential[]>} A user's credentials always fit one page. */
export async function fetchCredentials() {
  const response = await apiClient.get('/credentials');
  return response.data.items;
}

/**
 * @param {object} upload
 * @param {import('../../adapters').PickedFile} upload.file
 * @param {string} upload.type
 * @param {string | null} upload.expiry
 * @param {string} [upload.replacesId]
 * @param {(fraction: number) => void} upload.onProgress
 * @returns {Promise<import('./schema').OwnCredential>}
 */
export function uploadCredential({ file, onProgress, ...fields }) {
  return uploadFile('/credentials', file, { fields, onProgress });
}

export async function deleteCredential(credentialId) {
  await apiClient.delete(`/credentials/${credentialId}`);
}

export async function setCredentialPinned({ credentialId, pinned }) {
  await apiClient.request({ url: `/credentials/${credentialId}/pin`, method: pinned ? 'put' : 'delete' });
}

export function getCredentialDownloadRequest(credentialId) {
  return getDownloadRequest(`/credentials/${credentialId}/file`);
}
