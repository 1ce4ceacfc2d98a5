import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import { endSession } from './session';

const DEVICE_TOKEN_KEY = 'fairlead.admin.deviceToken';

/** Returns the headers that give this browser sign-in limits which other clients cannot exhaust. */
function getDeviceHeaders() {
  const token = localStorage.getItem(DEVICE_TOKEN_KEY);
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function requestSignInCode(email) {
  return apiClient.post(
    '/auth/codes',
    { channel: 'email', recipient: email },
    { headers: getDeviceHeaders() },
  );
}

export async function createSession({ email, code }) {
  const request = { channel: 'email', recipient: email, code, deviceName: 'Staff admin' };
  const session = await apiClient.post('/auth/sessions', request, { headers: getDeviceHeaders() });
  localStorage.setItem(DEVICE_TOKEN_KEY, session.deviceToken);
  return session;
}

/** Revokes the session, and ends it in this browser even when the server is unreachable. */
export function signOut() {
  return apiClient.delete('/auth/sessions/current').then(endSession, endSession);
}

export function useCurrentUser() {
  return useQuery({ queryKey: ['me'], queryFn: () => apiClient.get('/me') });
}
