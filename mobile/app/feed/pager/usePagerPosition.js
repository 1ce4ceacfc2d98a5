import { useEffect, useRef, useState } from 'react';

/**
 * Tracks the visible page, and keeps its item in view when a refetch or a new `pageHeight` moves it.
 * The first page is not kept, so that it always shows the newest item.
 *
 * @param {{id: string}[]} items
 * @param {number} pageHeight
 */
export function usePagerPosition(items, pageHeight) {
  const listRef = useRef(null);
  const anchorRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  useEffect(() => {
    const anchorIndex = items.findIndex((item) => item.id === anchorRef.current?.id);
    const offset = anchorIndex * pageHeight;
    if (anchorIndex >= 0 && offset !== anchorRef.current.offset)
      listRef.current?.scrollToOffset({ offset, animated: false });
  }, [items, pageHeight]);

  function handleScroll({ nativeEvent }) {
    const index = Math.max(0, Math.round(nativeEvent.contentOffset.y / pageHeight));
    anchorRef.current = index > 0 ? { id: items[index]?.id, offset: index * pageHeight } : null;
    setPageIndex(index);
  }

  return { listRef, pageIndex, handleScroll };
}
