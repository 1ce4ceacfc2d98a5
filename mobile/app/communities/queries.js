import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createCommunity,
  fetchCommunities,
  fetchCommunity,
  fetchMembers,
  setMembership,
  updateCommunity,
} from '../../services/api/communities';
import { usePagedQuery } from '../../services/usePagedQuery';
import { FEED_KEY } from '../feed/postCache';

function getCommunityKey(communityId) {
  return ['communities', 'detail', communityId];
}

/** @param {{query?: string, joined?: boolean, limit?: number}} filters */
export function useCommunities(filters) {
  return usePagedQuery({
    queryKey: ['communities', 'list', filters],
    fetchPage: (cursor) => fetchCommunities({ ...filters, cursor }),
    meta: { persist: !filters.query },
  });
}

export function useCommunity(communityId) {
  return useQuery({ queryKey: getCommunityKey(communityId), queryFn: () => fetchCommunity(communityId) });
}

export function useMembers(communityId) {
  return usePagedQuery({
    queryKey: ['communities', 'members', communityId],
    fetchPage: (cursor) => fetchMembers(communityId, cursor),
  });
}

function useCommunityMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (community) => {
      queryClient.setQueryData(getCommunityKey(community.id), community);
      queryClient.invalidateQueries({ queryKey: FEED_KEY });
      return queryClient.invalidateQueries({ queryKey: ['communities', 'list'] });
    },
    meta: { playHaptic: true, ...meta },
  });
}

/** Creates a community when `communityId` is undefined. */
export function useSaveCommunity(communityId) {
  return useCommunityMutation(
    (details) => (communityId ? updateCommunity(communityId, details) : createCommunity(details)),
    { showErrorToast: false },
  );
}

export function useSetMembership(communityId) {
  return useCommunityMutation((joined) => setMembership(communityId, joined));
}
