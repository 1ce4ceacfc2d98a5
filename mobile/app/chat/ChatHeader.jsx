import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Header from '../../components/Header';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UserName from '../../components/UserName';
import { useIsOnline } from '../../stores/connectivity';
import { useCatalog } from '../catalog/queries';
import ModerationMenu from '../moderation/ModerationMenu';

/** @param {{conversation?: import('../../services/api/schema').ConversationDetail}} props */
export default function ChatHeader({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const isOnline = useIsOnline();
  if (!conversation) return <Header title={t('chat.fallbackTitle')} />;

  const { peer, contractId, organizationName, peerPortName } = conversation;
  const openProfile = () => navigation.navigate('PublicProfile', { userId: peer.id });
  const actions = [
    { label: t('chat.viewProfile'), icon: 'person-outline', onPress: openProfile },
    contractId && {
      label: t('chat.viewContract'),
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('ContractDetail', { contractId }),
    },
  ];

  return (
    <Header
      title={
        <Touchable role="link" onPress={openProfile} style={styles.identity}>
          <Avatar user={peer} size={40} />
          <View style={styles.text}>
            <UserName user={peer} maxFontSizeMultiplier={1.4} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {t('chat.subtitle', {
                status: isOnline && peer.online ? t('common.online') : getRoleLabel(peer.roles[0]),
                location: organizationName ?? peerPortName,
              })}
            </Text>
          </View>
        </Touchable>
      }
      actions={
        <ModerationMenu
          targetType="profile"
          targetId={peer.id}
          author={peer}
          actions={actions}
          onBlocked={navigation.goBack}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  identity: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
  text: { flex: 1 },
});
