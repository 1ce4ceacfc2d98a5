import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchReferralCode } from '../../services/api/auth';
import { createProfile } from '../../services/api/profiles';
import { CURRENT_USER_KEY } from '../auth/queries';

const MIN_REFERRAL_CODE_LENGTH = 6;

export function useCreateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createProfile,
    onSuccess: (user) => queryClient.setQueryData(CURRENT_USER_KEY, user),
    meta: { showErrorToast: false, playHaptic: true },
  });
}

/** Succeeds when `text` is a member's referral code, ignoring case and separators. */
export function useReferralCodeQuery(text) {
  const code = text.replace(/[^a-z0-9]/gi, '');
  return useQuery({
    queryKey: ['referralCodes', code],
    queryFn: () => fetchReferralCode(code),
    enabled: code.length >= MIN_REFERRAL_CODE_LENGTH,
    meta: { persist: false },
  });
}
