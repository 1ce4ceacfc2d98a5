import { useInfiniteQuery } from '@tanstack/react-query';

/** Loads an `{items, nextCursor}` list. The result's `data` is the items of all loaded pages. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}
