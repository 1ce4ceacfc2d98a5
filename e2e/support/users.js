import { randomUUID } from 'node:crypto';
import { DEV_SERVER, createApiClient, devClient } from './api';
import { TIME_ZONE } from './environment';

/**
 * @typedef {object} TestUser
 * @property {string} id
 * @property {string} email
 * @property {string} [name] Undefined before onboarding.
 * @property {string} referralCode
 * @property {string} token
 * @property {import('axios').AxiosInstance} api Authenticated; resolves to the response body.
 */

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Signs in through the code flow of the API. An unknown address gets an account without a profile.
 *
 * @returns {Promise<TestUser>}
 */
export async function signInUser(email = createEmailAddress(), server = DEV_SERVER) {
  const address = { channel: 'email', recipient: email };
  const anonymousApi = createApiClient(null, server.serverUrl);
  await anonymousApi.post('/auth/codes', address);
  const code = await server.readSignInCode(email);
  const { token } = await anonymousApi.post('/auth/sessions', { ...address, code, deviceName: 'Chromium' });
  const api = createApiClient(token, server.serverUrl);
  const { id, referralCode, profile } = await api.get('/me');
  return { id, email, name: profile?.name, referralCode, token, api };
}

/**
 * Creates an onboarded account. Options other than `email` and `server` override the body of `POST /me/profile`.
 *
 * @returns {Promise<TestUser>}
 */
export async function createUser({ email, server, name = 'Maya Lindqvist', ...onboarding } = {}) {
  const user = await signInUser(email, server);
  const { referralCode } = await user.api.post('/me/profile', {
    name,
    role: 'deckhand',
    homePort: { portCode: 'antibes' },
    mode: 'crew',
    timeZone: TIME_ZONE,
    acceptedTerms: true,
    ...onboarding,
  });
  return { ...user, name, referralCode };
}

/** Like `createUser`, but the account appears in nobody's search results. */
export async function createHiddenUser(options) {
  const user = await createUser(options);
  await user.api.patch('/me/profile', { hidden: true });
  return user;
}

/** Creates a staff account that has not signed in, and returns its email address. */
export async function registerStaff(email = createEmailAddress()) {
  await devClient.post('/staff', { email });
  return email;
}

/** @returns {Promise<TestUser>} */
export async function createStaff({ email } = {}) {
  return signInUser(await registerStaff(email));
}
