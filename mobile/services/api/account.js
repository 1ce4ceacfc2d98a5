import { apiClient, getDownloadRequest } from './client';

/** @returns {Promise<import('./schema').AccountSettings>} */
export async function fetchAccountSettings() {
  const response = await apiClient.get('/account/settings');
  return response.data;
}

/** @returns {Promise<import('./schema').AccountSettings>} */
export async function updateAccountSettings(settings) {
  const response = await apiClient.put('/account/settings', settings);
  return response.data;
}

/** @param {import('./schema').SignInAddressInput} address */
export async function updateSignInAddress(address) {
  await apiClient.put('/account/sign-in-address', address);
}

/** @returns {Promise<{items: import('./schema').SignedInDevice[], nextCursor: string | null}>} */
export async function fetchDevices(cursor) {
  const response = await apiClient.get('/account/devices', { params: { cursor } });
  return response.data;
}

export async function deleteDevice(deviceId) {
  await apiClient.delete(`/account/devices/${deviceId}`);
}

export function getExportRequest() {
  return getDownloadRequest('/account/export');
}

/** @returns {Promise<import('./schema').DeletionStatus>} */
export async function fetchDeletionStatus() {
  const response = await apiClient.get('/account/deletion-status');
  return response.data;
}

export async function deleteAccount() {
  await apiClient.delete('/account');
}
