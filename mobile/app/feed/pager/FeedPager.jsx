import { useScrollToTop } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../../components/useRefreshControl';
import FeedItem from './FeedItem';
import PageIndicator from './PageIndicator';
import PagerStatus from './PagerStatus';
import { useHeaderInset } from './useHeaderInset';
import { usePagerPosition } from './usePagerPosition';

/** @param {{query: ReturnType<typeof import('../queries').useFeed>}} props */
export default function FeedPager({ query }) {
  const { items, hasNextPage } = query;
  const headerInset = useHeaderInset();
  const refreshControl = useRefreshControl(query.refetch, { progressViewOffset: headerInset });
  const [pageHeight, setPageHeight] = useState(0);
  const { listRef, pageIndex, handleScroll } = usePagerPosition(items, pageHeight);
  useScrollToTop(listRef);

  function handleLayout({ nativeEvent }) {
    // A covered screen can measure 0, which would discard the scroll position.
    if (nativeEvent.layout.height > 0) setPageHeight(nativeEvent.layout.height);
  }

  function handleEndReached() {
    if (hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  }

  function getHint(index) {
    if (index === items.length - 1 && !hasNextPage) return 'end';
    return index === 0 ? 'next' : null;
  }

  return (
    <View testID="feed-pager" onLayout={handleLayout} style={styles.pager}>
      {pageHeight > 0 ? (
        <FlatList
          ref={listRef}
          pagingEnabled
          data={items}
          renderItem={({ item, index }) => (
            <FeedItem testID={`feed-item-${item.id}`} item={item} height={pageHeight} hint={getHint(index)} />
          )}
          getItemLayout={(_items, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
          initialNumToRender={2}
          windowSize={5}
          onEndReached={handleEndReached}
          onEndReachedThreshold={3}
          onScroll={handleScroll}
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
        />
      ) : null}
      <PageIndicator pageIndex={pageIndex} pageCount={items.length} />
      <PagerStatus query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
