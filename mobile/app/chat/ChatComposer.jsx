import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MessageComposer from '../../components/MessageComposer';
import OnlineButton from '../../components/OnlineButton';
import { setChatDraft, useChatDraft } from '../../stores/chatDrafts';
import { enqueueMessage } from '../../stores/outbox';

/** @param {{peerId: string}} props */
export default function ChatComposer({ peerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useChatDraft(peerId);

  function handleSend(body) {
    enqueueMessage({ recipientId: peerId, body });
    setChatDraft(peerId, '');
  }

  return (
    <MessageComposer
      label={t('chat.composer.message')}
      sendLabel={t('chat.composer.send')}
      value={draft}
      onChangeText={(text) => setChatDraft(peerId, text)}
      onSend={handleSend}
      leading={
        <OnlineButton
          round
          size="small"
          variant="secondary"
          icon="document-text-outline"
          label={t('chat.composer.offer')}
          offlineMessage={t('contracts.offer.offline')}
          onPress={() => navigation.navigate('OfferComposer', { userId: peerId })}
        />
      }
    />
  );
}
