import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MAX_PAGE_SIZE } from '../../config/limits';
import {
  applyToJob,
  declineApplication,
  fetchApplicants,
  fetchMyApplications,
  markApplicationsViewed,
  withdrawApplication,
} from '../../services/api/applications';
import { usePagedQuery } from '../../services/usePagedQuery';
import { getJobKey, invalidateJobQueries, useJobMutation } from '../jobs/queries';

export function useMyApplications() {
  return usePagedQuery({
    queryKey: ['applications', 'mine'],
    fetchPage: (cursor) => fetchMyApplications({ cursor }),
  });
}

export function useApplicants(jobId) {
  return usePagedQuery({
    queryKey: ['applications', 'job', jobId],
    fetchPage: (cursor) => fetchApplicants(jobId, { cursor }),
  });
}

export function useApplyToJob(jobId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (details) => applyToJob(jobId, details),
    onSuccess: (application) =>
      queryClient.setQueryData(getJobKey(jobId), (job) => job && { ...job, application }),
    onSettled: () => {
      invalidateJobQueries(queryClient);
    },
    meta: { showErrorToast: false, playHaptic: true },
  });
}

export function useWithdrawApplication() {
  return useJobMutation(withdrawApplication);
}

export function useDeclineApplication(jobId) {
  return useJobMutation((crewId) => declineApplication(jobId, crewId));
}

/** Reports the loaded `applicants` as viewed. They keep their "New" pill until the list is fetched again. */
export function useMarkApplicantsViewed(jobId, applicants) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (crewIds) => markApplicationsViewed(jobId, crewIds),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['jobs', 'mine'] }),
    meta: { showErrorToast: false },
  });

  useEffect(() => {
    const crewIds = applicants.filter(({ viewedAt }) => !viewedAt).map(({ crew }) => crew.id);
    if (crewIds.length > 0) mutate(crewIds.slice(-MAX_PAGE_SIZE));
  }, [applicants, mutate]);
}
