import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  claimCelebrations,
  fetchPublicRewards,
  fetchRewards,
  fetchXpEvents,
  recordStreakDay,
} from '../../services/api/rewards';
import { usePagedQuery } from '../../services/usePagedQuery';
import { CURRENT_USER_KEY } from '../auth/queries';

export function invalidateRewards(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['rewards'] });
  queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
}

export function useRewards() {
  return useQuery({ queryKey: ['rewards', 'own'], queryFn: fetchRewards });
}

export function usePublicRewards(userId) {
  return useQuery({ queryKey: ['rewards', 'public', userId], queryFn: () => fetchPublicRewards(userId) });
}

export function useXpEvents() {
  return usePagedQuery({ queryKey: ['rewards', 'xpEvents'], fetchPage: fetchXpEvents });
}

export function useRecordStreakDay() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: recordStreakDay,
    onSuccess: async () => {
      // An invalidation alone would not restart a first fetch that began before the day was recorded.
      await queryClient.cancelQueries({ queryKey: ['rewards'] });
      invalidateRewards(queryClient);
    },
    meta: { showErrorToast: false },
  });
}

export function useClaimCelebrations(onSuccess) {
  return useMutation({ mutationFn: claimCelebrations, onSuccess, meta: { showErrorToast: false } });
}
