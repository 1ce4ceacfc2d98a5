import { getIsOnline, setIsOnline } from '../../stores/connectivity';
import { getSessionToken, startSession } from '../../stores/session';
import {
  createErrorResponse,
  createNetworkFailure,
  createResponse,
  installFakeApi,
} from '../../test/fakes/api';
import { getErrorMessage } from '../errors';
import { getServerNow } from '../serverClock';
import { apiClient, getDownloadRequest } from './client';

const SESSION = { token: 'token-a', userId: 'user-a' };
const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };

describe.each([
  ['no network', createNetworkFailure(), 'offline'],
  ['a timeout', createNetworkFailure('ETIMEDOUT'), 'timeout'],
  ['a 503 from a proxy', createResponse({ status: 503, headers: HTML_HEADERS }), 'service_unavailable'],
  ['a captive portal page', createResponse({ data: '<html>', headers: HTML_HEADERS }), 'offline'],
  ['a 401 from a captive portal', createResponse({ status: 401, headers: HTML_HEADERS }), 'offline'],
])('after %s', (_name, result, expectedCode) => {
  it('is offline and still signed in', async () => {
    startSession(SESSION);
    installFakeApi({ 'GET /me': result });

    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: expectedCode });

    expect(getIsOnline()).toBe(false);
    expect(getSessionToken()).toBe('token-a');
  });
});

it("rejects with the server's code, status and fields", async () => {
  const fields = { title: { code: 'string_too_long', limit: 120 } };
  installFakeApi({ 'POST /jobs': createErrorResponse('validation_failed', { status: 422, fields }) });

  await expect(apiClient.post('/jobs')).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fields,
  });
});

it('explains a 413 that has no JSON body', async () => {
  installFakeApi({ 'POST /files': createResponse({ status: 413, data: '<html>', headers: HTML_HEADERS }) });

  const message = await apiClient.post('/files').catch(getErrorMessage);

  expect(message).toBe('That’s too large to send. Files can be up to 10 MB.');
});

it('ends the session when the server rejects its token', async () => {
  startSession(SESSION);
  installFakeApi({ 'GET /me': createErrorResponse('invalid_token', { status: 401 }) });

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(getSessionToken()).toBeNull();
});

it('keeps the session when the server rejects the token of an earlier one', async () => {
  startSession(SESSION);
  installFakeApi({
    'GET /me': () => {
      startSession({ token: 'token-b', userId: 'user-b' });
      return createErrorResponse('invalid_token', { status: 401 });
    },
  });

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(getSessionToken()).toBe('token-b');
});

it('sends a sign-in request even when the last request failed', async () => {
  installFakeApi({ 'POST /auth/codes': {} });
  setIsOnline(false);

  await apiClient.post('/auth/codes');

  expect(getIsOnline()).toBe(true);
});

it('repeats array parameters', () => {
  installFakeApi();

  const { url } = getDownloadRequest('/jobs', { roles: ['bosun', 'chef'], cursor: null });

  expect(url).toBe('https://fairlead.example.com/api/jobs?roles=bosun&roles=chef');
});

it('follows the server clock when the device clock is 10 minutes slow', async () => {
  const deviceClock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-10T11:50:00Z'));
  installFakeApi({
    'GET /me': createResponse({ headers: { 'x-server-time': '2027-03-10T12:00:00+00:00' } }),
  });

  await apiClient.get('/me');

  expect(getServerNow().toISOString()).toBe('2027-03-10T12:00:00.000Z');
  deviceClock.mockRestore();
});

it('does not take the server clock from a cached file', async () => {
  installFakeApi({
    'GET /me': createResponse({ headers: { 'x-server-time': '2027-03-10T12:00:00+00:00' } }),
    'GET /files/photo': createResponse({ headers: { 'x-server-time': '2026-06-01T12:00:00+00:00' } }),
  });

  await apiClient.get('/me');
  await apiClient.get('/files/photo', { responseType: 'blob' });

  expect(getServerNow().getFullYear()).toBe(2027);
});
