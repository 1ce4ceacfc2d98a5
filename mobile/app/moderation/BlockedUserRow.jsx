import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import UserRow from '../../components/UserRow';
import { useConfirm, useToast } from '../../context/OverlayContext';
import { formatDate } from '../../utils/dates';
import { useUnblockUser } from './queries';

/** @param {{block: import('../../services/api/schema').BlockedUser}} props */
export default function BlockedUserRow({ block: { user, blockedAt } }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const unblockUser = useUnblockUser();

  async function handleUnblock() {
    const isConfirmed = await confirm({
      title: t('moderation.blockedUsers.unblockTitle', { name: user.name }),
      message: t('moderation.blockedUsers.unblockMessage'),
      confirmLabel: t('moderation.blockedUsers.unblock'),
    });
    if (!isConfirmed) return;

    unblockUser.mutate(user.id, {
      onSuccess: () =>
        showToast(t('moderation.blockedUsers.unblocked', { name: user.name }), { tone: 'success' }),
    });
  }

  return (
    <UserRow
      user={user}
      subtitle={t('moderation.blockedUsers.since', { date: formatDate(blockedAt) })}
      action={
        <Button
          size="small"
          variant="secondary"
          label={t('moderation.blockedUsers.unblock')}
          loading={unblockUser.isPending}
          onPress={handleUnblock}
        />
      }
    />
  );
}
