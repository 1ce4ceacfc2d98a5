import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  closeJob,
  createJob,
  deleteDraft,
  fetchEmployerJobs,
  fetchJob,
  fetchJobQuote,
  fetchMyJobs,
  fetchOrganizationJobs,
  updateJob,
} from '../../services/api/jobs';
import { usePagedQuery } from '../../services/usePagedQuery';

export function getJobKey(jobId) {
  return ['jobs', 'detail', jobId];
}

/** Jobs and applications each show the state of the other, so a change to one refreshes both. */
export function invalidateJobQueries(queryClient) {
  return Promise.all(
    ['jobs', 'applications'].map((area) => queryClient.invalidateQueries({ queryKey: [area] })),
  );
}

export function useJob(jobId) {
  return useQuery({ queryKey: getJobKey(jobId), queryFn: () => fetchJob(jobId), enabled: Boolean(jobId) });
}

/** @param {{state?: 'open' | 'draft' | 'past'}} [filters] */
export function useMyJobs({ state } = {}) {
  return usePagedQuery({
    queryKey: ['jobs', 'mine', { state }],
    fetchPage: (cursor) => fetchMyJobs({ state, cursor }),
  });
}

/** The open jobs that `userId` has posted. */
export function useEmployerJobs(userId) {
  return usePagedQuery({
    queryKey: ['jobs', 'employer', userId],
    fetchPage: (cursor) => fetchEmployerJobs(userId, { cursor }),
  });
}

/** The open jobs that name `organizationId`. */
export function useOrganizationJobs(organizationId) {
  return usePagedQuery({
    queryKey: ['jobs', 'organization', organizationId],
    fetchPage: (cursor) => fetchOrganizationJobs(organizationId, { cursor }),
  });
}

/** @param {{rateMinor: number | null, employerCoversFee: boolean}} terms */
export function useJobQuote(terms) {
  return useQuery({
    queryKey: ['jobs', 'quote', terms],
    queryFn: () => fetchJobQuote(terms),
    enabled: Boolean(terms.rateMinor),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

/** Updates `jobId`, or creates a job without one. */
export function useSaveJob(jobId) {
  const queryClient = useQueryClient();
  // One id per form, so that a retry after a lost response creates one job.
  const [clientId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (details) => (jobId ? updateJob(jobId, details) : createJob({ ...details, clientId })),
    onSuccess: (job) => {
      queryClient.setQueryData(getJobKey(job.id), job);
      invalidateJobQueries(queryClient);
    },
    meta: { showErrorToast: false, playHaptic: true },
  });
}

/** A refusal means that the screen was out of date, so it refreshes too. */
export function useJobMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => invalidateJobQueries(queryClient), ...options });
}

export function useCloseJob() {
  return useJobMutation(closeJob);
}

export function useDeleteDraft(onDeleted) {
  return useJobMutation(deleteDraft, { onSuccess: () => onDeleted?.() });
}
