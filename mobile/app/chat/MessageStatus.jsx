import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useIsSocketConnected } from '../../services/socket';
import { formatTime } from '../../utils/dates';
import { isOutboxEntry } from './messageRows';

function useStatus(row, isOwn) {
  const { t } = useTranslation();
  const isConnected = useIsSocketConnected();
  if (row.errorCode) return { text: t('chat.status.failed'), leadingIcon: 'alert-circle', color: 'danger' };
  if (isOutboxEntry(row)) {
    return {
      text: t(isConnected ? 'chat.status.sending' : 'chat.status.queued'),
      leadingIcon: 'time-outline',
    };
  }
  const time = formatTime(row.sentAt);
  return isOwn ? { text: t('chat.status.sent', { time }), trailingIcon: 'checkmark' } : { text: time };
}

/** @param {{row: object, isOwn: boolean}} props `row` is a message or an outbox entry. */
function MessageStatus({ row, isOwn }) {
  const { text, leadingIcon, trailingIcon, color = 'textTertiary' } = useStatus(row, isOwn);
  return (
    <View style={[styles.status, isOwn && styles.own]}>
      {leadingIcon ? <Icon name={leadingIcon} size={14} color={color} /> : null}
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={15} color="primary" /> : null}
    </View>
  );
}

export default memo(MessageStatus);

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingBottom: 2 },
  text: { flexShrink: 1 },
  own: { justifyContent: 'flex-end' },
});
