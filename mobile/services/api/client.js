import { AxiosError, create, isCancel } from 'axios';

import { getIsOnline, setIsOnline } from '../../stores/connectivity';
import { endSession, getSessionToken } from '../../stores/session';
import { syncServerClock } from '../serverClock';
import { ApiError, isConnectionError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504, 511];

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

let serverUrl = '';

/** @param {string} url The server's address without `/api`, such as `https://fairlead.example.com`. */
export function setServerUrl(url) {
  serverUrl = url.replace(/\/$/, '');
  apiClient.defaults.baseURL = `${serverUrl}/api`;
}

export function getServerUrl() {
  return serverUrl;
}

function getAuthorizationHeaders() {
  const token = getSessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns the expo-image source for a `photoUrl` such as `/api/files/…`, or null without one. */
export function getImageSource(path) {
  return path ? { uri: `${serverUrl}${path}`, headers: getAuthorizationHeaders() } : null;
}

/** Returns the `{url, headers}` that `adapters.sharing.shareDownload` needs for an `apiClient` path. */
export function getDownloadRequest(path, params) {
  return { url: apiClient.getUri({ url: path, params }), headers: getAuthorizationHeaders() };
}

/**
 * Sends a multipart request and resolves with the response body.
 *
 * @param {string} path
 * @param {import('../../adapters').PickedFile} file The result of a picker or camera adapter.
 * @param {object} [options]
 * @param {Record<string, string | null | undefined>} [options.fields] Other parts; empty ones are omitted.
 * @param {string} [options.fieldName] The name of the file part.
 * @param {'post' | 'put'} [options.method]
 * @param {(fraction: number) => void} [options.onProgress]
 */
export async function uploadFile(path, file, options = {}) {
  const { fields = {}, fieldName = 'file', method = 'post', onProgress } = options;
  const formData = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .forEach(([name, value]) => formData.append(name, value));
  formData.append(fieldName, file.formPart);

  const response = await apiClient.request({
    url: path,
    method,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}

function isCaptivePortalResponse({ headers }) {
  return !headers['x-server-time'] && String(headers['content-type']).startsWith('text/html');
}

function createResponseError(response) {
  const { status, data } = response;
  if (typeof data?.code === 'string') return new ApiError({ ...data, status });
  // A proxy answers with plain text or HTML.
  if (status === 413) return new ApiError({ code: 'payload_too_large', status });
  if (GATEWAY_ERROR_STATUSES.includes(status)) return new ApiError({ code: 'service_unavailable', status });
  if (isCaptivePortalResponse(response)) return new ApiError({ code: 'offline', status });
  return new ApiError({ code: 'internal_error', message: `unexpected status=${status}`, status });
}

function prepareRequest(config) {
  // Writes are never queued. Sign-in requests always go out, so that their Retry button reaches the server.
  if (config.method !== 'get' && getSessionToken() && !getIsOnline()) throw new ApiError({ code: 'offline' });
  config.headers.set(getAuthorizationHeaders());
  return config;
}

function handleResponse(response) {
  if (isCaptivePortalResponse(response)) {
    setIsOnline(false);
    throw createResponseError(response);
  }
  setIsOnline(true);
  // A file can come from the HTTP cache, with the time of its first download.
  if (response.config.responseType !== 'blob') syncServerClock(response.headers['x-server-time']);
  return response;
}

function handleFailure(error) {
  if (!error.isAxiosError || isCancel(error)) throw error;

  const apiError = error.response
    ? createResponseError(error.response)
    : new ApiError({ code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' });
  setIsOnline(!isConnectionError(apiError));

  // A late response to an earlier session must not end the current one.
  const isCurrentSession = error.config.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (apiError.code === 'invalid_token' && isCurrentSession) endSession(apiError.code);
  throw apiError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(handleResponse, handleFailure);
