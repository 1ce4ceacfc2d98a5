import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchComments, fetchCommunityPosts, fetchFeed, fetchPost } from '../../services/api/feed';
import { usePagedQuery } from '../../services/usePagedQuery';
import { COMMUNITY_POSTS_KEY, FEED_KEY, findListedPost, getCommentsKey, getPostKey } from './postCache';

export function useFeed() {
  return usePagedQuery({ queryKey: FEED_KEY, fetchPage: fetchFeed });
}

export function useCommunityPosts(communityId) {
  return usePagedQuery({
    queryKey: [...COMMUNITY_POSTS_KEY, communityId],
    fetchPage: (cursor) => fetchCommunityPosts(communityId, cursor),
  });
}

/** Starts from a list's copy, so that the post opens at once and offline. */
export function usePost(postId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => fetchPost(postId),
    placeholderData: () => findListedPost(queryClient, postId),
  });
}

export function useComments(postId) {
  return usePagedQuery({
    queryKey: getCommentsKey(postId),
    fetchPage: (cursor) => fetchComments(postId, cursor),
  });
}
