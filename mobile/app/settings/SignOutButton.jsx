import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useConfirm } from '../../context/OverlayContext';
import { useUnsentMessageCount } from '../../stores/outbox';
import { useSignOut } from '../auth/queries';

export default function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unsentCount = useUnsentMessageCount();
  const signOut = useSignOut();

  async function handlePress() {
    const hasUnsentMessages = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: hasUnsentMessages
        ? t('settings.signOut.unsent', { count: unsentCount })
        : t('settings.signOut.message'),
      confirmLabel: t(hasUnsentMessages ? 'settings.signOut.anyway' : 'app.signOut'),
      destructive: hasUnsentMessages,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('app.signOut')}
      loading={signOut.isPending}
      onPress={handlePress}
    />
  );
}
