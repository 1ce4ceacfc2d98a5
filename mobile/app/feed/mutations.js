import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createComment, createPost, deleteComment, deletePost, setLike } from '../../services/api/feed';
import {
  COMMUNITY_POSTS_KEY,
  FEED_KEY,
  getCommentsKey,
  removeCachedPost,
  updateCachedPost,
} from './postCache';

/** @param {(fraction: number) => void} onProgress */
export function useCreatePost(onProgress) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (details) => createPost(details, onProgress),
    onSuccess: () => {
      // A reset returns the pager to its first page, which is the new post.
      queryClient.resetQueries({ queryKey: FEED_KEY });
      queryClient.invalidateQueries({ queryKey: COMMUNITY_POSTS_KEY });
    },
    meta: { showErrorToast: false, playHaptic: true },
  });
}

export function useDeletePost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_result, postId) => {
      removeCachedPost(queryClient, postId);
      queryClient.invalidateQueries({ queryKey: FEED_KEY });
    },
  });
}

/** Optimistic. The scope sends one post's requests in the order of the taps. */
export function useSetLike(postId) {
  const queryClient = useQueryClient();
  const applyLike = (liked) =>
    updateCachedPost(queryClient, postId, (post) => ({
      liked,
      likeCount: post.likeCount + Number(liked) - Number(post.liked),
    }));
  return useMutation({
    mutationFn: (liked) => setLike(postId, liked),
    scope: { id: `like.${postId}` },
    onMutate: applyLike,
    onError: (_error, liked) => applyLike(!liked),
  });
}

function useCommentMutation(postId, mutationFn, countDelta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      updateCachedPost(queryClient, postId, (post) => ({ commentCount: post.commentCount + countDelta }));
      queryClient.invalidateQueries({ queryKey: getCommentsKey(postId) });
    },
  });
}

export function useCreateComment(postId) {
  return useCommentMutation(postId, (text) => createComment(postId, text), 1);
}

export function useDeleteComment(postId) {
  return useCommentMutation(postId, deleteComment, -1);
}
