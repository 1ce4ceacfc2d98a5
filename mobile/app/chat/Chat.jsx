import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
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
import { refreshChat, useConversation, useMessages } from './queries';
import { useReadMark } from './useReadMark';

const NO_MESSAGES = [];

/** @param {{peerId: string}} props */
export default function Chat({ peerId }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: conversation } = useConversation(peerId);
  const messagesQuery = useMessages(peerId);
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const entries = useOutboxEntries(peerId);
  const hasRefusedEntry = entries.some((entry) => entry.errorCode === 'conversation_unavailable');
  useReadMark(peerId, messages);

  useEffect(() => {
    // A block sends no event, so a refused message can be the first sign of it.
    if (hasRefusedEntry) refreshChat(queryClient, peerId);
  }, [hasRefusedEntry, peerId, queryClient]);

  if (conversation === null) return <ClosedChat peerId={peerId} entries={entries} />;

  function renderBody() {
    if (messages.length > 0 || entries.length > 0) {
      return (
        <MessageList peerId={peerId} conversation={conversation} messages={messages} entries={entries} />
      );
    }
    if (messagesQuery.data) return <EmptyChat conversation={conversation} />;
    return (
      <QueryPlaceholder
        query={{ ...messagesQuery, refetch: () => refreshChat(queryClient, peerId) }}
        skeleton={<ChatSkeleton />}
        skeletonStyle={styles.skeleton}
      />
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
