import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { differenceInMilliseconds, parseISO } from 'date-fns';

import {
  fetchContract,
  fetchContracts,
  fetchOfferOptions,
  fetchQuote,
  proposeOffer,
  sendContractAction,
} from '../../services/api/contracts';
import { UNCACHED_OPTIONS } from '../../services/queryClient';
import { getServerNow } from '../../services/serverClock';
import { usePagedQuery } from '../../services/usePagedQuery';

const MIN_REFETCH_INTERVAL_MS = 15_000;
const MAX_REFETCH_INTERVAL_MS = 3_600_000;
const DEPENDENT_QUERY_KEYS = [
  ['contracts', 'list'],
  ['chat', 'detail'],
  ['profiles', 'availability'],
  ['wallet'],
  ['reviews'],
  ['jobs'],
  ['applications'],
];

/** Refetches the contract and everything that a change to it can affect. */
export function invalidateContract(queryClient, contractId) {
  for (const queryKey of [getContractOptions(contractId).queryKey, ...DEPENDENT_QUERY_KEYS]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** Schedules a refetch for the deadline, so that a finished countdown gives way to the next state. */
function getRefetchInterval({ state }) {
  if (!state.data?.deadlineAt) return false;
  const remainingMs = differenceInMilliseconds(parseISO(state.data.deadlineAt), getServerNow());
  return Math.min(Math.max(remainingMs, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
}

export function getContractOptions(contractId) {
  return { queryKey: ['contracts', 'detail', contractId], queryFn: () => fetchContract(contractId) };
}

export function useContract(contractId) {
  return useQuery({
    ...getContractOptions(contractId),
    enabled: Boolean(contractId),
    refetchInterval: getRefetchInterval,
  });
}

/** @param {import('../../services/api/schema').ContractGroup} group */
export function useContracts(group) {
  return usePagedQuery({
    queryKey: ['contracts', 'list', group],
    fetchPage: (cursor) => fetchContracts({ group, cursor }),
  });
}

export function useOfferOptions({ recipientId, jobId }) {
  return useQuery({
    queryKey: ['contracts', 'options', recipientId, jobId],
    queryFn: () => fetchOfferOptions({ recipientId, jobId }),
    enabled: Boolean(recipientId),
    // The form is prefilled from the first result, so it must not come from the cache.
    ...UNCACHED_OPTIONS,
  });
}

/** @param {import('../../services/api/schema').QuoteInput | null} details Null while the form is incomplete. */
export function useQuote(details) {
  return useQuery({
    queryKey: ['contracts', 'quote', details],
    queryFn: () => fetchQuote(details),
    enabled: details !== null,
    placeholderData: details ? keepPreviousData : undefined,
    ...UNCACHED_OPTIONS,
  });
}

export function useProposeOffer() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: proposeOffer,
    onSuccess: (contract) => invalidateContract(queryClient, contract.id),
    meta: { showErrorToast: false, playHaptic: true },
  });
}

/** The mutation takes `{action, body}`. A refusal means that the contract changed, so it refetches too. */
export function useContractAction(contractId, { showErrorToast = true } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ action, body }) => sendContractAction(contractId, action, body),
    onSuccess: (contract) => queryClient.setQueryData(getContractOptions(contractId).queryKey, contract),
    onSettled: () => invalidateContract(queryClient, contractId),
    meta: { showErrorToast, playHaptic: true },
  });
}
