import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError, isConnectionError } from './api/ApiError';

const MAX_CONNECTION_RETRIES = 2;

/** The options of a query whose result is kept only while a component shows it. */
export const UNCACHED_OPTIONS = { gcTime: 0, meta: { persist: false } };

// With the default, a timer, the second tap of a double tap can arrive before `isPending` disables its button.
notifyManager.setScheduler(queueMicrotask);

/** Cached data must not outlive a block, a removal or a deletion. */
function discardRefusedData(error, query) {
  if (isAccessError(error)) query.setState({ data: undefined });
}

/** Each session has its own client, so a late response for one user never reaches the next. */
export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({ onError: discardRefusedData }),
    defaultOptions: {
      queries: {
        // Restored queries have no observer until their screen opens, and must still be there offline.
        gcTime: Infinity,
        // A connection error marks the app offline, so its retry waits for the connection to return.
        retry: (failureCount, error) => isConnectionError(error) && failureCount < MAX_CONNECTION_RETRIES,
      },
      // The default mode would queue an offline mutation and replay it later.
      mutations: { networkMode: 'always' },
    },
  });
}
