import { useTranslation } from 'react-i18next';

import Note from '../../components/Note';
import { useAdapters } from '../../context/AdaptersContext';
import { useRequestPushPermission } from './queries';

/** @param {{permission: 'denied'|'blocked'}} props */
export default function PushPermissionNote({ permission }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const requestMutation = useRequestPushPermission();
  const action =
    permission === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => links.openSettings() }
      : { label: t('notifications.permission.request'), onPress: () => requestMutation.mutate() };

  return (
    <Note
      icon="notifications-outline"
      tone={permission === 'blocked' ? 'neutral' : 'primary'}
      action={action}
    >
      {t(`notifications.permission.${permission}`)}
    </Note>
  );
}
