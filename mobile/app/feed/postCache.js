export const FEED_KEY = ['feed', 'items'];
export const COMMUNITY_POSTS_KEY = ['feed', 'community'];

export function getPostKey(postId) {
  return ['feed', 'post', postId];
}

export function getCommentsKey(postId) {
  return ['feed', 'comments', postId];
}

/** Returns the copy of the post in the cached feed or in a community's cached posts. */
export function findListedPost(queryClient, postId) {
  return [FEED_KEY, COMMUNITY_POSTS_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.kind === 'post' && item.id === postId);
}

function updateLists(queryClient, updateItems) {
  const updatePages = (data) =>
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) };
  queryClient.setQueryData(FEED_KEY, updatePages);
  queryClient.setQueriesData({ queryKey: COMMUNITY_POSTS_KEY }, updatePages);
}

/** Merges `getChanges(post)` into every cached copy of the post. */
export function updateCachedPost(queryClient, postId, getChanges) {
  const updateItem = (item) => (item?.id === postId ? { ...item, ...getChanges(item) } : item);
  queryClient.setQueryData(getPostKey(postId), updateItem);
  updateLists(queryClient, (items) => items.map(updateItem));
}

export function removeCachedPost(queryClient, postId) {
  updateLists(queryClient, (items) => items.filter((item) => item.id !== postId));
}
