import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchResultCount, searchCrew, searchJobs } from '../../services/api/search';
import { UNCACHED_OPTIONS } from '../../services/queryClient';
import { usePagedQuery } from '../../services/usePagedQuery';

const SEARCH_FUNCTIONS = { jobs: searchJobs, crew: searchCrew };

/** Pages through `fetchList`, which takes the search `params` and a cursor. */
export function useFilteredList(keyPrefix, fetchList, params, options) {
  return usePagedQuery({
    queryKey: [...keyPrefix, params],
    fetchPage: (cursor) => fetchList({ ...params, cursor }),
    // Each keystroke is a new query, which would fill the offline cache.
    ...(params.q && UNCACHED_OPTIONS),
    ...options,
  });
}

/** @param {'jobs' | 'crew'} kind */
export function useSearchResults(kind, params, options) {
  return useFilteredList([kind, 'search'], SEARCH_FUNCTIONS[kind], params, options);
}

/** @param {'jobs' | 'crew'} kind */
export function useResultCount(kind, params, options) {
  return useQuery({
    queryKey: [kind, 'count', params],
    queryFn: () => fetchResultCount(kind, params),
    placeholderData: keepPreviousData,
    ...UNCACHED_OPTIONS,
    ...options,
  });
}
