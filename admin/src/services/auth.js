import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import { endSession } from './session';

export function requestSignInCode(email) {
  return apiClient.post('/auth/codes', { channel: 'email', recipient: email });
}

export function createSession({ email, code }) {
  return apiClient.post('/auth/sessions', {
    channel: 'email',
    recipient: email,
    code,
    deviceName: 'Staff admin',
  });
}

/** Revokes the session, and ends it in this browser even when the server is unreachable. */
export function signOut() {
  return apiClient.delete('/auth/sessions/current').then(endSession, endSession);
}

export function useCurrentUser() {
  return useQuery({ queryKey: ['me'], queryFn: () => apiClient.get('/me') });
}
