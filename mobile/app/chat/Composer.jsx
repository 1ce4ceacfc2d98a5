import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import MessageInput from '../../components/MessageInput';
import Note from '../../components/Note';
import OnlineButton from '../../components/OnlineButton';
import { MAX_LONG_TEXT_LENGTH } from '../../config/limits';
import { setChatDraft, useChatDraft } from '../../stores/chatDrafts';
import { enqueueMessage } from '../../stores/outbox';
import { countCodePoints } from '../../utils/countCodePoints';

/** @param {{peerId: string}} props */
export default function Composer({ peerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useChatDraft(peerId);
  const body = draft.trim();
  const excessLength = countCodePoints(body) - MAX_LONG_TEXT_LENGTH;

  function sendDraft() {
    enqueueMessage({ recipientId: peerId, body });
    setChatDraft(peerId, '');
  }

  return (
    <>
      {excessLength > 0 ? (
        <Note role="alert" tone="danger" icon="alert-circle">
          {t('chat.composer.tooLong', { count: excessLength })}
        </Note>
      ) : null}
      <View style={styles.row}>
        <OnlineButton
          round
          size="small"
          variant="secondary"
          icon="document-text-outline"
          label={t('chat.composer.offer')}
          offlineMessage={t('contracts.offer.offline')}
          onPress={() => navigation.navigate('OfferComposer', { userId: peerId })}
        />
        <MessageInput
          label={t('chat.composer.message')}
          value={draft}
          onChangeText={(text) => setChatDraft(peerId, text)}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.composer.send')}
          disabled={body === '' || excessLength > 0}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
});
