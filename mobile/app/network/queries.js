import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/OverlayContext';
import {
  acceptConnection,
  deleteConnection,
  fetchConnectionRequests,
  fetchConnections,
  fetchNetworkCounts,
  fetchRelationship,
  fetchSuggestedUsers,
  requestConnection,
} from '../../services/api/network';
import { usePagedQuery } from '../../services/usePagedQuery';

const CONNECTION_ACTIONS = { request: requestConnection, accept: acceptConnection, delete: deleteConnection };

function getRelationshipKey(userId) {
  return ['network', 'relationship', userId];
}

export function useNetworkCounts() {
  return useQuery({ queryKey: ['network', 'counts'], queryFn: fetchNetworkCounts });
}

export function useConnections(query) {
  return usePagedQuery({
    queryKey: ['network', 'connections', query],
    fetchPage: (cursor) => fetchConnections({ query, cursor }),
    placeholderData: keepPreviousData,
    meta: { persist: query === '' },
  });
}

export function useConnectionRequests() {
  return usePagedQuery({ queryKey: ['network', 'requests'], fetchPage: fetchConnectionRequests });
}

export function useSuggestedUsers() {
  return useQuery({ queryKey: ['network', 'suggestions'], queryFn: fetchSuggestedUsers });
}

export function useRelationship(userId) {
  return useQuery({ queryKey: getRelationshipKey(userId), queryFn: () => fetchRelationship(userId) });
}

/** The mutation's variable is `request`, `accept` or `delete`. It stays pending until the lists are current. */
export function useChangeConnection(userId) {
  const { t } = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const refreshNetwork = () => queryClient.invalidateQueries({ queryKey: ['network'] });
  return useMutation({
    mutationFn: (action) => CONNECTION_ACTIONS[action](userId),
    onSuccess: (relationship) => {
      if (relationship.status !== 'none')
        showToast(t(`network.done.${relationship.status}`), { tone: 'success' });
      queryClient.setQueryData(getRelationshipKey(userId), relationship);
      queryClient.invalidateQueries({ queryKey: ['feed'] });
      return refreshNetwork();
    },
    onError: () => {
      refreshNetwork();
    },
    meta: { playHaptic: true },
  });
}
