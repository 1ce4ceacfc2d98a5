import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../services/errors';
import { useIsOnline } from '../stores/connectivity';
import EmptyState from './EmptyState';
import SkeletonGroup from './SkeletonGroup';

/**
 * Renders the state of a query that has no data: offline, failed or loading.
 *
 * @param {{query: object, skeleton: React.ReactNode, skeletonStyle?: object}} props
 */
export default function QueryPlaceholder({ query, skeleton, skeletonStyle }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.uncachedTitle')}
        message={t('common.offline.uncachedMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return <SkeletonGroup style={skeletonStyle}>{skeleton}</SkeletonGroup>;
}
