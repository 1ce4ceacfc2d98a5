import { useEffect, useState } from 'react';

import { getServerNow } from '../services/serverClock';

/** Returns the server's current time and re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
