import { useTranslation } from 'react-i18next';

import MessageIconButton from '../chat/MessageIconButton';
import ModerationMenu from '../moderation/ModerationMenu';
import ProfileRow from '../profiles/ProfileRow';
import { useRemoveConnection } from './useRemoveConnection';

/** @param {{user: import('../../services/api/schema').ConnectedUser}} props */
export default function ConnectionRow({ user }) {
  const { t } = useTranslation();
  const removeConnection = useRemoveConnection(user);
  const removeAction = {
    label: t('network.remove.connected.label'),
    icon: 'person-remove-outline',
    onPress: () => removeConnection(user.status),
  };

  const buttons = (
    <>
      <MessageIconButton user={user} />
      <ModerationMenu targetType="profile" targetId={user.id} author={user} actions={[removeAction]} />
    </>
  );
  return <ProfileRow user={user} action={buttons} />;
}
