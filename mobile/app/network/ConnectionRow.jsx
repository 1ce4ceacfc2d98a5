import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import ModerationMenu from '../moderation/ModerationMenu';
import ProfileRow from '../profiles/ProfileRow';
import { useRemoveConnection } from './useRemoveConnection';

/** @param {{user: import('../../services/api/schema').ConnectedUser}} props */
export default function ConnectionRow({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeConnection = useRemoveConnection(user);
  const removeAction = {
    label: t('network.remove.connected.label'),
    icon: 'person-remove-outline',
    onPress: () => removeConnection(user.status),
  };

  const buttons = (
    <>
      <IconButton
        variant="secondary"
        icon="chatbubble-outline"
        label={t('network.messageUser', { name: user.name })}
        onPress={() => navigation.navigate('Chat', { userId: user.id })}
      />
      <ModerationMenu targetType="profile" targetId={user.id} author={user} actions={[removeAction]} />
    </>
  );
  return <ProfileRow user={user} action={buttons} />;
}
