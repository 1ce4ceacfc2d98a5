const basePort = Number(process.env.E2E_PORT ?? 8700);

export const SERVER_PORT = basePort;
export const APP_PORT = basePort + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

// The time zone of the browser, and of the port at which test users and jobs are created.
export const TIME_ZONE = 'Europe/Paris';

/** Returns `DATABASE_URL` (default: the local server) with a database name that only these tests use. */
export function getDatabaseUrl(serverPort = SERVER_PORT) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/fairlead_e2e_${serverPort}`;
  return url.href;
}
