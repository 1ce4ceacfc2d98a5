import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';
import { removeOutboxEntry, setOutboxError } from '../../stores/outbox';
import { useModerationActions } from '../moderation/useModerationActions';

/** @param {{row: object, isOwn: boolean, onClose: () => void}} props `row` is a message or an outbox entry. */
export default function MessageActions({ row, isOwn, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const reportActions = useModerationActions({ targetType: 'message', targetId: row.id });

  async function copyBody() {
    await clipboard.copyText(row.body);
    showToast(t('chat.actions.copied'), { tone: 'success' });
  }

  const actions = [
    row.errorCode && {
      label: t('common.retry'),
      description: getErrorMessage({ code: row.errorCode }),
      icon: 'refresh',
      onPress: () => setOutboxError(row.clientId, null),
    },
    { label: t('chat.actions.copy'), icon: 'copy-outline', onPress: copyBody },
    row.errorCode && {
      label: t('common.remove'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => removeOutboxEntry(row.clientId),
    },
    ...(isOwn ? [] : reportActions),
  ];

  return <ActionSheet visible title={t('chat.actions.title')} actions={actions} onClose={onClose} />;
}
