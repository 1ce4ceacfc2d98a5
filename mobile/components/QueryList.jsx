import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useBottomInset } from '../context/BottomInsetContext';
import { createStyles, useTheme } from '../context/ThemeContext';
import { useIsOnline } from '../stores/connectivity';
import Divider from './Divider';
import EmptyState from './EmptyState';
import LoadingIndicator from './LoadingIndicator';
import Note from './Note';
import QueryPlaceholder from './QueryPlaceholder';
import SkeletonCard from './SkeletonCard';
import SkeletonRow from './SkeletonRow';
import { useRefreshControl } from './useRefreshControl';

const SKELETON_COUNT = 4;

/**
 * The list of a query whose pages are `{items, nextCursor}`, with its loading, empty, error and offline
 * states, pull to refresh and paging. A plain query that returns `{items}` also works.
 *
 * @param {object} props Other props, such as `renderItem` and `numColumns`, go to `FlatList`.
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {object|null} props.empty Props of `EmptyState`; null when `header` has items of its own.
 * @param {'cards'|'rows'} [props.variant] Cards are 12 points apart; rows have dividers.
 * @param {React.ReactNode} [props.header] Scrolls with the list and shows in every state.
 * @param {React.ReactNode} [props.footer] Shows after the last page of a non-empty list.
 * @param {React.ReactNode} [props.skeleton] One loading item.
 */
export default function QueryList({
  query,
  empty,
  variant = 'cards',
  header,
  footer,
  skeleton = variant === 'cards' ? <SkeletonCard /> : <SkeletonRow />,
  contentContainerStyle,
  ...listProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset() + spacing.gutter;
  const { data } = query;
  const items = useMemo(() => (data ? (data.pages ?? [data]).flatMap((page) => page.items) : []), [data]);
  const hasRefreshError = isOnline && data !== undefined && query.isRefetchError;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError && !query.isFetchingNextPage) query.fetchNextPage();
  }

  function renderRetryNote(message, retry) {
    return (
      <Note tone="warning" action={{ label: t('common.retry'), onPress: () => retry() }}>
        {message}
      </Note>
    );
  }

  function renderHeader() {
    if (!header && !hasRefreshError) return null;
    return (
      <View style={[styles.cards, variant === 'rows' && styles.rowsHeader]}>
        {header}
        {hasRefreshError ? renderRetryNote(t('common.refreshFailed'), query.refetch) : null}
      </View>
    );
  }

  function renderEmpty() {
    if (data) return empty ? <EmptyState {...empty} /> : null;
    const skeletons = Array.from({ length: SKELETON_COUNT }, (_, index) => (
      <Fragment key={index}>{skeleton}</Fragment>
    ));
    return <QueryPlaceholder query={query} skeleton={skeletons} skeletonStyle={styles[variant]} />;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingIndicator style={styles.spinner} />;
    if (query.isFetchNextPageError) return renderRetryNote(t('common.loadMoreFailed'), query.fetchNextPage);
    return items.length > 0 && !query.hasNextPage ? footer : null;
  }

  return (
    <FlatList
      data={items}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      ItemSeparatorComponent={variant === 'rows' ? Divider : undefined}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        variant === 'cards' && styles.cardsContent,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  cards: { gap: spacing.cardGap },
  cardsContent: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
  rowsHeader: { paddingVertical: spacing.cardGap },
  spinner: { paddingVertical: spacing.gutter },
}));
