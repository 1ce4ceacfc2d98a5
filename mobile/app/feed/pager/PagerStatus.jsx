import { useTranslation } from 'react-i18next';

import Note from '../../../components/Note';
import { createStyles } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../stores/connectivity';
import { useHeaderInset } from './useHeaderInset';

/**
 * Offers a retry after a failed refresh or a failed next page.
 *
 * @param {{query: ReturnType<typeof import('../queries').useFeed>}} props
 */
export default function PagerStatus({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useHeaderInset();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError) return null;

  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Note
      tone="warning"
      action={{ label: t('common.retry'), onPress: () => retry() }}
      style={[styles.note, { top }]}
    >
      {t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'common.refreshFailed')}
    </Note>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { position: 'absolute', right: spacing.gutter, left: spacing.gutter },
}));
