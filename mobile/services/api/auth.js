import { getDeviceHeaders, storeDeviceToken } from '../deviceToken';
import { apiClient } from './client';

/** @returns {Promise<import('./schema').PublicConfig>} */
export async function fetchConfig() {
  const response = await apiClient.get('/config');
  return response.data;
}

/**
 * @param {import('./schema').CodeRequest} request
 * @returns {Promise<import('./schema').CodeReceipt>}
 */
export async function requestSignInCode(request) {
  const response = await apiClient.post('/auth/codes', request, { headers: await getDeviceHeaders() });
  return response.data;
}

/**
 * @param {import('./schema').SignInRequest} request
 * @returns {Promise<import('./schema').SessionToken>}
 */
export async function createSession(request) {
  const response = await apiClient.post('/auth/sessions', request, { headers: await getDeviceHeaders() });
  await storeDeviceToken(response.data.deviceToken);
  return response.data;
}

/** @returns {Promise<import('./schema').ReferralCode>} */
export async function fetchReferralCode(code) {
  const response = await apiClient.get(`/referral-codes/${encodeURIComponent(code)}`);
  return response.data;
}
