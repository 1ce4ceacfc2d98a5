import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createReview,
  fetchContractReviews,
  fetchJobHistory,
  fetchRatingBreakdown,
  fetchReviewPrompt,
  fetchReviews,
  markReviewPromptShown,
} from '../../services/api/reviews';
import { usePagedQuery } from '../../services/usePagedQuery';

const PROMPT_KEY = ['reviews', 'prompt'];

export function useContractReviews(contractId) {
  return useQuery({
    queryKey: ['reviews', 'contract', contractId],
    queryFn: () => fetchContractReviews(contractId),
  });
}

export function useReviews(userId) {
  return usePagedQuery({
    queryKey: ['reviews', 'list', userId],
    fetchPage: (cursor) => fetchReviews(userId, cursor),
  });
}

export function useRatingBreakdown(userId) {
  return useQuery({ queryKey: ['reviews', 'rating', userId], queryFn: () => fetchRatingBreakdown(userId) });
}

export function useJobHistory(userId) {
  return usePagedQuery({
    queryKey: ['reviews', 'jobHistory', userId],
    fetchPage: (cursor) => fetchJobHistory(userId, cursor),
  });
}

export function useReviewPrompt() {
  return useQuery({ queryKey: PROMPT_KEY, queryFn: fetchReviewPrompt, meta: { persist: false } });
}

export function useMarkReviewPromptShown() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markReviewPromptShown,
    meta: { showErrorToast: false },
    // Another contract's prompt waits for the next refetch, so prompts do not open back to back.
    onSuccess: () => queryClient.setQueryData(PROMPT_KEY, { contractId: null }),
  });
}

export function useCreateReview(contractId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (review) => createReview(contractId, review),
    meta: { showErrorToast: false, playHaptic: true },
    onSuccess: () => {
      // The subject's rating is part of profiles, cards, jobs and contracts.
      queryClient.invalidateQueries();
    },
  });
}
