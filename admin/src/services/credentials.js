import { apiClient } from './client';

export function fetchCredentials(params) {
  return apiClient.get('/admin/credentials', { params });
}

/** The server writes an audit entry for each request of this URL. */
export function getCredentialFileUrl(credential) {
  return `/api/admin/credentials/${credential.id}/file`;
}

export function approveCredential({ id, version }, { type, expiry }) {
  return apiClient.post(`/admin/credentials/${id}/approval`, { version, type, expiry });
}

export function rejectCredential({ id, version }, note) {
  return apiClient.post(`/admin/credentials/${id}/rejection`, { version, note });
}
