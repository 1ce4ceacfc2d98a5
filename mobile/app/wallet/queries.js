import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { requestSignInCode } from '../../services/api/auth';
import {
  fetchPayoutAccount,
  fetchStatement,
  fetchWallet,
  fetchWalletEntries,
  savePayoutAccount,
} from '../../services/api/wallet';
import { usePagedQuery } from '../../services/usePagedQuery';
import { getPrimaryAddress } from '../auth/channels';
import { useCurrentUser } from '../auth/queries';
import { renderStatement } from './renderStatement';

const PAYOUT_ACCOUNT_KEY = ['wallet', 'payoutAccount'];

export function useWallet(mode) {
  return useQuery({ queryKey: ['wallet', 'totals', mode], queryFn: () => fetchWallet(mode) });
}

export function useWalletEntries(mode) {
  return usePagedQuery({
    queryKey: ['wallet', 'entries', mode],
    fetchPage: (cursor) => fetchWalletEntries(mode, cursor),
  });
}

/** The data is null when the user has no payout account. */
export function usePayoutAccount() {
  return useQuery({ queryKey: PAYOUT_ACCOUNT_KEY, queryFn: fetchPayoutAccount });
}

export function useSavePayoutAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: savePayoutAccount,
    meta: { showErrorToast: false, playHaptic: true },
    onSuccess: (account) => {
      queryClient.setQueryData(PAYOUT_ACCOUNT_KEY, account);
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
      queryClient.invalidateQueries({ queryKey: ['contracts'] });
    },
  });
}

/** Sends a sign-in code to the user's email address, or to their phone if they have none. */
export function useSendOwnCode() {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: () => requestSignInCode(getPrimaryAddress(user)),
    meta: { showErrorToast: false },
  });
}

/** The mutation takes `{startDate, endDate}` and opens the share sheet with the PDF. */
export function useShareStatement() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: async ({ startDate, endDate }) => {
      const statement = await fetchStatement({ mode: user.mode, startDate, endDate });
      await sharing.sharePdf({
        html: renderStatement(statement, user),
        fileName: t('wallet.statement.fileName', { startDate, endDate }),
      });
    },
  });
}
