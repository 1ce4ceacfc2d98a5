import axios from 'axios';
import { addDays, format, parseISO } from 'date-fns';
import { SERVER_URL, TIME_ZONE } from './environment';

function throwRequestError({ config, response, message }) {
  const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
  throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${outcome}`);
}

function createClient(baseURL, headers) {
  const client = axios.create({
    baseURL,
    headers,
    proxy: false,
    paramsSerializer: { indexes: null },
  });
  client.interceptors.response.use((response) => response.data, throwRequestError);
  return client;
}

/** Returns an axios client for `/api` whose methods resolve to the response body. */
export function createApiClient(token, serverUrl = SERVER_URL) {
  return createClient(`${serverUrl}/api`, token ? { Authorization: `Bearer ${token}` } : {});
}

export const devClient = createClient(`${SERVER_URL}/dev`);

/** Resets the data, the clock, the fake providers and the rate limits. */
export function resetServer({ seed = false } = {}) {
  return devClient.post('/reset', { seed });
}

export function advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  return devClient.post('/clock', { advanceSeconds: ((days * 24 + hours) * 60 + minutes) * 60 + seconds });
}

/** Runs every scheduled task once. */
export function runScheduler() {
  return devClient.post('/scheduler', {});
}

export function setEscrowMode(mode) {
  return devClient.post('/escrow', { mode });
}

export async function readSignInCode(recipient) {
  const { code } = await devClient.get('/codes', { params: { recipient } });
  return code;
}

/** The default `server` of the sign-in helpers. A `ProductionDeployment` has the same two members. */
export const DEV_SERVER = { serverUrl: SERVER_URL, readSignInCode };

/** Returns the date in `TIME_ZONE` that is `dayOffset` days after the server clock's, as `YYYY-MM-DD`. */
export async function getServerDate(dayOffset = 0) {
  const response = await fetch(`${SERVER_URL}/api/health`);
  const serverTime = new Date(response.headers.get('X-Server-Time'));
  // The en-CA locale formats dates as YYYY-MM-DD.
  const today = serverTime.toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
  return format(addDays(parseISO(today), dayOffset), 'yyyy-MM-dd');
}
