import axios from 'axios';
import { endSession, useSessionStore } from './session';

const REQUEST_TIMEOUT_MS = 30_000;

let serverClockOffsetMs = 0;

/** Its methods resolve to the response body. */
export const apiClient = axios.create({
  baseURL: '/api',
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

export function getServerNow() {
  return new Date(Date.now() + serverClockOffsetMs);
}

apiClient.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState();
  if (token) config.headers.setAuthorization(`Bearer ${token}`);
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    const serverTime = response.headers['x-server-time'];
    // A file can come from the browser's cache, with the time of its first download.
    if (serverTime && response.config.responseType !== 'blob') {
      serverClockOffsetMs = Date.parse(serverTime) - Date.now();
    }
    return response.data;
  },
  (error) => {
    if (error.response?.data?.code === 'invalid_token') endSession();
    throw error;
  },
);
