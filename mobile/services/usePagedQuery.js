import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * An infinite query over an `{items, nextCursor}` list. The result also has `items`: every loaded row.
 *
 * @param {object} options Any other option is passed to `useInfiniteQuery`.
 * @param {unknown[]} options.queryKey
 * @param {(cursor: string | null) => Promise<{items: object[], nextCursor: string | null}>} options.fetchPage
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
