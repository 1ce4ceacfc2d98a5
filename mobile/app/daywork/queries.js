import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchAudienceSize,
  fetchFanOutSummary,
  fetchUrgentJobDefaults,
  publishUrgentJob,
} from '../../services/api/daywork';
import { UNCACHED_OPTIONS } from '../../services/queryClient';
import { invalidateJobQueries } from '../jobs/queries';

/** The defaults depend on the time of day, so cached ones would be wrong. */
export function useUrgentJobDefaults() {
  return useQuery({
    queryKey: ['daywork', 'defaults'],
    queryFn: fetchUrgentJobDefaults,
    ...UNCACHED_OPTIONS,
  });
}

/** @param {import('../../services/api/schema').AudienceInput} details */
export function useAudienceSize(details) {
  return useQuery({
    queryKey: ['daywork', 'audience', details],
    queryFn: () => fetchAudienceSize(details),
    enabled: Boolean(details.location),
    placeholderData: keepPreviousData,
    ...UNCACHED_OPTIONS,
  });
}

export function useFanOutSummary(jobId) {
  return useQuery({ queryKey: ['daywork', 'fanOut', jobId], queryFn: () => fetchFanOutSummary(jobId) });
}

export function usePublishUrgentJob() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: publishUrgentJob,
    onSuccess: (summary) => {
      queryClient.setQueryData(['daywork', 'fanOut', summary.jobId], summary);
      invalidateJobQueries(queryClient);
    },
    meta: { showErrorToast: false, playHaptic: true },
  });
}
