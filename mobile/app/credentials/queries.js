import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteCredential,
  fetchCredentials,
  setCredentialPinned,
  uploadCredential,
} from '../../services/api/credentials';

// Credentials decide the verified mark, the public profile and each job's checklist.
const AFFECTED_AREAS = ['credentials', 'me', 'profiles', 'jobs'];

export function invalidateCredentials(queryClient) {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => AFFECTED_AREAS.includes(queryKey[0]) });
}

export function useCredentials() {
  return useQuery({ queryKey: ['credentials'], queryFn: fetchCredentials });
}

function useCredentialMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: () => {
      invalidateCredentials(queryClient);
    },
  });
}

export function useUploadCredential() {
  return useCredentialMutation(uploadCredential, { showErrorToast: false, playHaptic: true });
}

export function useDeleteCredential() {
  return useCredentialMutation(deleteCredential);
}

export function useSetCredentialPinned() {
  return useCredentialMutation(setCredentialPinned);
}
