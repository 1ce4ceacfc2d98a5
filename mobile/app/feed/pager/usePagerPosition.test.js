import { act, renderHook } from '@testing-library/react-native';

import { usePagerPosition } from './usePagerPosition';

const PAGE_HEIGHT = 700;

/** Scrolls to `pageIndex` of the items a, b and c, replaces them by `nextIds`, and returns the list's mock. */
function replaceItems(pageIndex, nextIds) {
  const { result, rerender } = renderHook(
    (ids) =>
      usePagerPosition(
        ids.map((id) => ({ id })),
        PAGE_HEIGHT,
      ),
    { initialProps: ['a', 'b', 'c'] },
  );
  const scrollToOffset = jest.fn();
  result.current.listRef.current = { scrollToOffset };
  act(() => result.current.handleScroll({ nativeEvent: { contentOffset: { y: pageIndex * PAGE_HEIGHT } } }));
  rerender(nextIds);
  return scrollToOffset;
}

it('keeps the visible item when a newer one arrives', () => {
  expect(replaceItems(1, ['new', 'a', 'b', 'c'])).toHaveBeenCalledWith({ offset: 1400, animated: false });
});

it('stays on the first page when a newer item arrives', () => {
  expect(replaceItems(0, ['new', 'a', 'b', 'c'])).not.toHaveBeenCalled();
});

it('does not interrupt a swipe when the next page loads', () => {
  expect(replaceItems(1.3, ['a', 'b', 'c', 'd'])).not.toHaveBeenCalled();
});
