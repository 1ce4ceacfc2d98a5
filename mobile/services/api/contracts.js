import { apiClient } from './client';

/** @returns {Promise<import('./schema').PageContractSummary>} */
export async function fetchContracts({ group, cursor }) {
  const response = await apiClient.get('/contracts', { params: { group, cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').ContractDetail>} */
export async function fetchContract(contractId) {
  const response = await apiClient.get(`/contracts/${contractId}`);
  return response.data;
}

/** @returns {Promise<import('./schema').OfferOptions>} */
export async function fetchOfferOptions({ recipientId, jobId }) {
  const response = await apiClient.get('/offers/options', { params: { recipientId, jobId } });
  return response.data;
}

/**
 * @param {import('./schema').QuoteInput} details
 * @returns {Promise<import('./schema').Quote>}
 */
export async function fetchQuote(details) {
  const response = await apiClient.post('/offers/quote', details);
  return response.data;
}

/**
 * @param {import('./schema').ProposalInput} details
 * @returns {Promise<import('./schema').ContractDetail>}
 */
export async function proposeOffer(details) {
  const response = await apiClient.post('/offers', details);
  return response.data;
}

/**
 * @param {string} contractId
 * @param {import('./schema').ContractAction | 'dispute/reply'} action
 * @param {import('./schema').OfferAnswer | import('./schema').CounterInput | import('./schema').StatementInput} [body]
 * @returns {Promise<import('./schema').ContractDetail>}
 */
export async function sendContractAction(contractId, action, body) {
  const response = await apiClient.post(`/contracts/${contractId}/${action}`, body);
  return response.data;
}
