import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';

/** @param {{user: import('../../services/api/schema').UserSummary}} props */
export default function MessageIconButton({ user: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="secondary"
      icon="chatbubble-outline"
      label={t('chat.messageUser', { name })}
      onPress={() => navigation.navigate('Chat', { userId: id })}
    />
  );
}
