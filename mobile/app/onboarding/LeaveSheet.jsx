import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import { getPrimaryAddress } from '../auth/channels';
import { useCurrentUser, useSignOut } from '../auth/queries';
import { useDeleteAccount } from '../settings/queries';
import { useConfirmDeletion } from '../settings/useConfirmDeletion';

/**
 * Sign-out and deletion for an account that has no profile, and so no Settings screen.
 *
 * @param {{visible: boolean, onClose: () => void}} props
 */
export default function LeaveSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const { recipient } = getPrimaryAddress(useCurrentUser());
  const confirmDeletion = useConfirmDeletion();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  async function handleDelete() {
    if (await confirmDeletion()) deleteAccount.mutate();
  }

  const actions = [
    {
      label: t('app.signOut'),
      description: t('onboarding.leave.signOutHint'),
      icon: 'log-out-outline',
      onPress: () => signOut.mutate(),
    },
    {
      label: t('settings.deletion.title'),
      description: t('onboarding.leave.deleteHint', { recipient }),
      icon: 'trash-outline',
      destructive: true,
      onPress: handleDelete,
    },
  ];
  return (
    <ActionSheet visible={visible} onClose={onClose} title={t('onboarding.leave.title')} actions={actions} />
  );
}
