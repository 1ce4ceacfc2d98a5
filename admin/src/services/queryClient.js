import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

// With the default, a timer, a second click can arrive before `isPending` disables its button.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => !error.response && failureCount < 1,
    },
    mutations: { networkMode: 'always' },
  },
  // A decision changes its queue, the sidebar counts and the audit log, and a refused one means that they are stale.
  mutationCache: new MutationCache({
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  }),
});
