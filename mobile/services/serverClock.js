let offsetMs = 0;

/** Records the offset between the device clock and `serverTime`, an ISO 8601 timestamp. */
export function syncServerClock(serverTime) {
  const serverTimeMs = Date.parse(serverTime);
  if (!Number.isNaN(serverTimeMs)) offsetMs = serverTimeMs - Date.now();
}

/** @returns {Date} The current time on the server's clock. Use it for countdowns and relative times. */
export function getServerNow() {
  return new Date(Date.now() + offsetMs);
}
