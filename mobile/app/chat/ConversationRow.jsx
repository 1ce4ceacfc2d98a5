import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import CountBadge from '../../components/CountBadge';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatListTime } from '../../utils/dates';
import ContractStatePill from '../contracts/ContractStatePill';
import { useConversationPreview } from './useConversationPreview';

/** @param {{conversation: import('../../services/api/schema').ConversationSummary}} props */
function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { peer, lastMessage, unreadCount, contract } = conversation;
  const preview = useConversationPreview(conversation);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable onPress={() => navigation.navigate('Chat', { userId: peer.id })} style={styles.row}>
      <Avatar user={peer} size={52} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.fill}>
            {peer.name}
          </Text>
          <Text variant="caption" color={isUnread ? 'primaryText' : 'textSecondary'}>
            {formatListTime(lastMessage.sentAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="bodySmall"
            weight={isUnread ? 'medium' : 'regular'}
            color={preview.isFailure ? 'danger' : previewColor}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.text}
          </Text>
          {isUnread ? (
            <View accessible role="img" aria-label={t('chat.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} tone="primary" />
            </View>
          ) : null}
        </View>
        {contract ? (
          <View style={[styles.line, styles.contract]}>
            <ContractStatePill {...contract} />
            <Text
              variant="caption"
              weight="regular"
              color="textSecondary"
              numberOfLines={1}
              style={styles.fill}
            >
              {contract.organizationName}
            </Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 13 },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  contract: { marginTop: 4 },
  fill: { flex: 1 },
});
