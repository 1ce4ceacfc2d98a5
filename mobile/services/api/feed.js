import { apiClient, uploadFile } from './client';

/** @returns {Promise<import('./schema').FeedPage>} */
export async function fetchFeed(cursor) {
  const response = await apiClient.get('/feed', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PagePostDetail>} */
export async function fetchCommunityPosts(communityId, cursor) {
  const response = await apiClient.get(`/communities/${communityId}/posts`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').PostDetail>} */
export async function fetchPost(postId) {
  const response = await apiClient.get(`/posts/${postId}`);
  return response.data;
}

/**
 * @param {import('./schema').TextPostInput & {photo: import('../../adapters').PickedFile | null}} details
 * @param {(fraction: number) => void} onProgress Called while a photo uploads.
 * @returns {Promise<import('./schema').PostDetail>}
 */
export async function createPost({ photo, ...fields }, onProgress) {
  if (photo) return uploadFile('/photo-posts', photo, { fields, onProgress });
  const response = await apiClient.post('/posts', fields);
  return response.data;
}

export async function deletePost(postId) {
  await apiClient.delete(`/posts/${postId}`);
}

export async function setLike(postId, liked) {
  await apiClient.request({ method: liked ? 'put' : 'delete', url: `/posts/${postId}/like` });
}

/** @returns {Promise<import('./schema').PageCommentDetail>} */
export async function fetchComments(postId, cursor) {
  const response = await apiClient.get(`/posts/${postId}/comments`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('./schema').CommentDetail>} */
export async function createComment(postId, text) {
  const response = await apiClient.post(`/posts/${postId}/comments`, { text });
  return response.data;
}

export async function deleteComment(commentId) {
  await apiClient.delete(`/comments/${commentId}`);
}
