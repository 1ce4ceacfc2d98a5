import { useTranslation } from 'react-i18next';

import MessageComposer from '../../components/MessageComposer';
import { setChatDraft, useChatDraft } from '../../stores/chatDrafts';
import { enqueueMessage } from '../../stores/outbox';
import OfferButton from './OfferButton';

/** @param {{peerId: string}} props */
export default function ChatComposer({ peerId }) {
  const { t } = useTranslation();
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
      leading={<OfferButton peerId={peerId} isCompact={draft !== ''} />}
    />
  );
}
