import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import QueryPlaceholder from '../../components/QueryPlaceholder';
import Screen from '../../components/Screen';
import { useOutboxEntries } from '../../stores/outbox';
import ChatComposer from './ChatComposer';
import ChatHeader from './ChatHeader';
import ChatSkeleton from './ChatSkeleton';
import ClosedChat from './ClosedChat';
import EmptyChat from './EmptyChat';
import MessageList from './MessageList';
import { useConversation, useMessages } from './queries';
import { useReadMark } from './useReadMark';

const NO_MESSAGES = [];

/** @param {{peerId: string}} props */
export default function Chat({ peerId }) {
  const { t } = useTranslation();
  const { data: conversation } = useConversation(peerId);
  const messagesQuery = useMessages(peerId);
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const entries = useOutboxEntries(peerId);
  useReadMark(peerId, messages);
  if (conversation === null) return <ClosedChat peerId={peerId} entries={entries} />;

  function renderBody() {
    if (messages.length > 0 || entries.length > 0) {
      return (
        <MessageList peerId={peerId} conversation={conversation} messages={messages} entries={entries} />
      );
    }
    if (messagesQuery.data) return <EmptyChat conversation={conversation} />;
    return (
      <QueryPlaceholder query={messagesQuery} skeleton={<ChatSkeleton />} skeletonStyle={styles.skeleton} />
    );
  }

  return (
    <Screen
      header={<ChatHeader conversation={conversation} />}
      offlineDetail={t('chat.offlineDetail')}
      footer={<ChatComposer peerId={peerId} />}
      footerStyle={styles.footer}
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 'auto' },
  footer: { paddingHorizontal: 12, paddingTop: 10 },
});
