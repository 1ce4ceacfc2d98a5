import { useQuery } from '@tanstack/react-query';

import { fetchAllItems } from '../../services/api/fetchAllItems';
import { fetchMyJobs } from '../../services/api/jobs';
import { fetchCrewPicks, fetchJobPicks } from '../../services/api/recommendations';
import { useFilteredList } from '../search/queries';

export function useJobPicks(params, options) {
  return useFilteredList(['jobs', 'picks'], fetchJobPicks, params, options);
}

/** The key starts with `jobs`, so that editing the job refreshes its picks. */
export function useCrewPicks(jobId, params, options) {
  const fetchList = (pageParams) => fetchCrewPicks(jobId, pageParams);
  return useFilteredList(['jobs', 'crewPicks', jobId], fetchList, params, {
    ...options,
    enabled: Boolean(jobId),
  });
}

async function fetchAllOpenJobs() {
  return { items: await fetchAllItems((cursor) => fetchMyJobs({ state: 'open', cursor })) };
}

export function useAllOpenJobs(options) {
  return useQuery({ queryKey: ['jobs', 'open'], queryFn: fetchAllOpenJobs, ...options });
}
