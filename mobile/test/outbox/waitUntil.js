import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 90_000;

/** Polls `predicate`, which may be async. The timeout error quotes `description`. */
export async function waitUntil(description, predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline)
      throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
