import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Note from '../../components/Note';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import Screen from '../../components/Screen';
import { useOutboxEntries } from '../../stores/outbox';
import ChatHeader from './ChatHeader';
import ChatSkeleton from './ChatSkeleton';
import Composer from './Composer';
import EmptyChat from './EmptyChat';
import MessageList from './MessageList';
import { useConversation, useMessages } from './queries';
import { useReadMark } from './useReadMark';

const NO_MESSAGES = [];

/** @param {{peerId: string}} props */
export default function Chat({ peerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: conversation, error } = useConversation(peerId);
  const messagesQuery = useMessages(peerId);
  const entries = useOutboxEntries(peerId);
  const isUnavailable = error?.code === 'conversation_unavailable';
  const messages = isUnavailable ? NO_MESSAGES : (messagesQuery.data ?? NO_MESSAGES);
  useReadMark(peerId, messages);

  function renderBody() {
    if (messages.length > 0 || entries.length > 0) {
      return (
        <MessageList peerId={peerId} conversation={conversation} messages={messages} entries={entries} />
      );
    }
    if (isUnavailable) {
      return (
        <EmptyState
          icon="ban-outline"
          tone="neutral"
          title={t('chat.unavailable.title')}
          message={t('chat.unavailable.message')}
        />
      );
    }
    if (messagesQuery.data) return <EmptyChat conversation={conversation} />;
    return <QueryPlaceholder query={messagesQuery} skeleton={<ChatSkeleton />} />;
  }

  if (isUnavailable) {
    return (
      <Screen
        header={<Header title={t('chat.fallbackTitle')} />}
        footer={
          <>
            {entries.length > 0 ? (
              <Note tone="neutral" icon="ban-outline">
                {t('chat.unavailable.message')}
              </Note>
            ) : null}
            <Button
              variant="secondary"
              label={t('chat.unavailable.action')}
              onPress={() => navigation.navigate('Contracts')}
            />
          </>
        }
      >
        {renderBody()}
      </Screen>
    );
  }
  return (
    <Screen
      header={<ChatHeader conversation={conversation} />}
      offlineDetail={t('chat.offlineDetail')}
      footer={<Composer peerId={peerId} />}
      footerStyle={styles.footer}
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 12, paddingVertical: 10 },
});
