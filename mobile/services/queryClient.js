import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isConnectionError } from './api/client';

const MAX_CONNECTION_RETRIES = 2;

/**
 * Creates the query client of one session.
 *
 * @param {object} options
 * @param {(error: Error) => void} options.onMutationError Skipped for `meta: {showErrorToast: false}`.
 */
export function createQueryClient({ onMutationError }) {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, mutation) {
        if (mutation.meta?.showErrorToast !== false) onMutationError(error);
      },
    }),
    defaultOptions: {
      queries: {
        // Restored queries have no observer until their screen opens, and must still be there offline.
        gcTime: Infinity,
        // A connection error marks the app offline, so its retry waits for the connection to return.
        retry: (failureCount, error) => isConnectionError(error) && failureCount < MAX_CONNECTION_RETRIES,
      },
      // The default mode would queue an offline mutation and replay it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
