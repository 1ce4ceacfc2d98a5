import { useTranslation } from 'react-i18next';

import LoadingIndicator from '../../components/LoadingIndicator';
import Note from '../../components/Note';

/** @param {{hasFailed: boolean, onRetry: () => void}} props */
export default function OlderMessagesStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  if (!hasFailed) return <LoadingIndicator />;

  return (
    <Note tone="neutral" action={{ label: t('common.retry'), onPress: onRetry }}>
      {t('chat.olderFailed')}
    </Note>
  );
}
