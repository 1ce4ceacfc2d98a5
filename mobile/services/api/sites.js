import { MAX_PAGE_SIZE } from '../../config/limits';
import { apiClient, getDownloadRequest } from './client';
import { fetchAllItems } from './fetchAllItems';

async function fetchBody(path, params) {
  const response = await apiClient.get(path, { params });
  return response.data;
}

function fetchWholeList(path) {
  return fetchAllItems((cursor) => fetchBody(path, { cursor, limit: MAX_PAGE_SIZE }));
}

/** @returns {Promise<import('./schema').SiteDetail[]>} */
export function fetchSites() {
  return fetchWholeList('/sites');
}

/**
 * @param {import('./schema').SiteInput} details
 * @returns {Promise<import('./schema').SiteDetail>}
 */
export async function createSite(details) {
  const response = await apiClient.post('/sites', details);
  return response.data;
}

/** @returns {Promise<import('./schema').SiteDetail>} */
export async function updateSite(siteId, details) {
  const response = await apiClient.put(`/sites/${siteId}`, details);
  return response.data;
}

/** @returns {Promise<import('./schema').PageUserSummary>} */
export function fetchOperators(siteId, params) {
  return fetchBody(`/sites/${siteId}/operators`, params);
}

/** @returns {Promise<import('./schema').PageUserSummary>} */
export function fetchOperatorCandidates(siteId, params) {
  return fetchBody(`/sites/${siteId}/operator-candidates`, params);
}

export async function addOperator(siteId, userId) {
  await apiClient.put(`/sites/${siteId}/operators/${userId}`);
}

export async function removeOperator(siteId, userId) {
  await apiClient.delete(`/sites/${siteId}/operators/${userId}`);
}

/** @returns {Promise<import('./schema').PageVisitorDetail>} */
export function fetchVisitors(siteId, params) {
  return fetchBody(`/sites/${siteId}/visitors`, params);
}

/** @returns {Promise<import('./schema').VisitorFilterOptions>} */
export function fetchVisitorFilterOptions(siteId) {
  return fetchBody(`/sites/${siteId}/visitor-filters`);
}

/** @returns {Promise<import('./schema').VisitorDetail>} */
export function fetchVisitor(siteId, visitorId) {
  return fetchBody(`/sites/${siteId}/visitors/${visitorId}`);
}

/**
 * @param {string} siteId
 * @param {import('./schema').VisitorInput} details
 * @returns {Promise<import('./schema').VisitorDetail>}
 */
export async function createVisitor(siteId, details) {
  const response = await apiClient.post(`/sites/${siteId}/visitors`, details);
  return response.data;
}

/** @returns {Promise<import('./schema').VisitorDetail>} */
export async function updateVisitor(siteId, visitorId, details) {
  const response = await apiClient.put(`/sites/${siteId}/visitors/${visitorId}`, details);
  return response.data;
}

export async function archiveVisitor(siteId, visitorId) {
  await apiClient.post(`/sites/${siteId}/visitors/${visitorId}/archive`);
}

export async function restoreVisitor(siteId, visitorId) {
  await apiClient.post(`/sites/${siteId}/visitors/${visitorId}/restore`);
}

/** @returns {Promise<import('./schema').ExpectedVisitor[]>} */
export function fetchExpectedVisitors(siteId) {
  return fetchWholeList(`/sites/${siteId}/expected-visitors`);
}

/** @returns {Promise<import('./schema').VisitorDetail>} */
export async function registerExpectedVisitor(siteId, contractId) {
  const response = await apiClient.post(`/sites/${siteId}/expected-visitors/${contractId}/register`);
  return response.data;
}

/** @returns {Promise<import('./schema').OpenCheckIn[]>} */
export function fetchOpenCheckIns(siteId) {
  return fetchWholeList(`/sites/${siteId}/open-check-ins`);
}

/** @returns {Promise<import('./schema').PageCheckInSummary>} */
export function fetchCheckIns(siteId, params) {
  return fetchBody(`/sites/${siteId}/check-ins`, params);
}

/** @returns {Promise<import('./schema').CheckInDetail>} */
export function fetchCheckIn(siteId, checkInId) {
  return fetchBody(`/sites/${siteId}/check-ins/${checkInId}`);
}

/**
 * @param {string} siteId
 * @param {import('./schema').CheckInRequest} request
 * @returns {Promise<import('./schema').CheckInSummary>}
 */
export async function checkInVisitor(siteId, request) {
  const response = await apiClient.post(`/sites/${siteId}/check-ins`, request);
  return response.data;
}

/** @returns {Promise<import('./schema').CheckInSummary>} */
export async function checkOutVisitor(siteId, checkInId) {
  const response = await apiClient.post(`/sites/${siteId}/check-ins/${checkInId}/check-out`);
  return response.data;
}

export function getLogDownloadRequest(siteId, range) {
  return getDownloadRequest(`/sites/${siteId}/check-ins.csv`, range);
}
