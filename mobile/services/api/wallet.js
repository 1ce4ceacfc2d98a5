import { apiClient } from './client';

/** @returns {Promise<import('./schema').Wallet>} */
export async function fetchWallet(mode) {
  const response = await apiClient.get('/wallet', { params: { mode } });
  return response.data;
}

/** @returns {Promise<import('./schema').PageWalletEntry>} */
export async function fetchWalletEntries(mode, cursor) {
  const response = await apiClient.get('/wallet/entries', { params: { mode, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').Statement>} */
export async function fetchStatement({ mode, startDate, endDate }) {
  const response = await apiClient.get('/wallet/statement', { params: { mode, startDate, endDate } });
  return response.data;
}

/** @returns {Promise<import('./schema').PayoutAccountSummary | null>} */
export async function fetchPayoutAccount() {
  const response = await apiClient.get('/me/payout-account');
  return response.data;
}

/**
 * @param {import('./schema').PayoutAccountInput} details
 * @returns {Promise<import('./schema').PayoutAccountSummary>}
 */
export async function savePayoutAccount(details) {
  const response = await apiClient.put('/me/payout-account', details);
  return response.data;
}
