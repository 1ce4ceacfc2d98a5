import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/OverlayContext';
import {
  addSavedJob,
  addToShortlist,
  createJobAlert,
  deleteJobAlert,
  fetchBookmarks,
  fetchJobAlerts,
  fetchSavedJobs,
  fetchShortlist,
  fetchShortlistNote,
  removeFromShortlist,
  removeSavedJob,
  updateShortlistNote,
} from '../../services/api/saved';
import { usePagedQuery } from '../../services/usePagedQuery';

function getNoteKey(crewId) {
  return ['shortlistNote', crewId];
}

function useBookmarks() {
  return useQuery({ queryKey: ['saved', 'bookmarks'], queryFn: fetchBookmarks }).data;
}

export function useIsJobSaved(jobId) {
  return useBookmarks()?.jobIds.includes(jobId) ?? false;
}

export function useIsShortlisted(crewId) {
  return useBookmarks()?.crewIds.includes(crewId) ?? false;
}

export function useJobAlerts() {
  return useQuery({ queryKey: ['saved', 'alerts'], queryFn: fetchJobAlerts });
}

export function useSavedJobs() {
  return usePagedQuery({ queryKey: ['saved', 'jobs'], fetchPage: fetchSavedJobs });
}

export function useShortlist() {
  return usePagedQuery({ queryKey: ['saved', 'shortlist'], fetchPage: fetchShortlist });
}

export function useShortlistNote(crewId, options) {
  return useQuery({ queryKey: getNoteKey(crewId), queryFn: () => fetchShortlistNote(crewId), ...options });
}

/** The mutation stays pending until the lists show its result. */
function useSavedMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: (_result, error) =>
      error ? undefined : queryClient.invalidateQueries({ queryKey: ['saved'] }),
    ...options,
  });
}

function useAnnouncedMutation(mutationFn, messageKey) {
  const { t } = useTranslation();
  const showToast = useToast();
  return useSavedMutation(mutationFn, { onSuccess: () => showToast(t(messageKey), { tone: 'success' }) });
}

export function useCreateJobAlert() {
  return useAnnouncedMutation(createJobAlert, 'saved.alerts.added');
}

export function useDeleteJobAlert() {
  return useAnnouncedMutation(deleteJobAlert, 'saved.alerts.removed');
}

export function useAddSavedJob() {
  return useAnnouncedMutation(addSavedJob, 'saved.jobs.added');
}

export function useRemoveSavedJob() {
  return useAnnouncedMutation(removeSavedJob, 'saved.jobs.removed');
}

export function useAddToShortlist() {
  return useSavedMutation(addToShortlist);
}

export function useRemoveFromShortlist() {
  const queryClient = useQueryClient();
  return useSavedMutation(removeFromShortlist, {
    onSuccess: (_result, crewId) => queryClient.setQueryData(getNoteKey(crewId), { note: '' }),
  });
}

export function useUpdateShortlistNote(crewId) {
  const queryClient = useQueryClient();
  return useSavedMutation((details) => updateShortlistNote(crewId, details), {
    onSuccess: (_result, details) => queryClient.setQueryData(getNoteKey(crewId), details),
    meta: { showErrorToast: false },
  });
}
