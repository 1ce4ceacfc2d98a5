import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Note from '../../components/Note';
import { useTheme } from '../../context/ThemeContext';

/** @param {{hasFailed: boolean, onRetry: () => void}} props */
export default function OlderMessagesStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!hasFailed) return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;

  return (
    <Note tone="neutral" action={{ label: t('common.retry'), onPress: onRetry }}>
      {t('chat.olderFailed')}
    </Note>
  );
}
