import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import MessageList from './MessageList';

/**
 * A chat that can no longer be read or written. Unsent `entries` stay, so that they can be copied or removed.
 *
 * @param {{peerId: string, entries: import('../../stores/outbox').OutboxEntry[]}} props
 */
export default function ClosedChat({ peerId, entries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEntries = entries.length > 0;

  const footer = (
    <>
      {hasEntries ? (
        <Note tone="neutral" icon="ban-outline">
          {t('chat.closed.message')}
        </Note>
      ) : null}
      <Button
        variant="secondary"
        label={t('chat.closed.action')}
        onPress={() => navigation.navigate('Contracts')}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('chat.fallbackTitle')} />} footer={footer}>
      {hasEntries ? (
        <MessageList peerId={peerId} messages={[]} entries={entries} />
      ) : (
        <EmptyState
          icon="ban-outline"
          tone="neutral"
          title={t('chat.closed.title')}
          message={t('chat.closed.message')}
        />
      )}
    </Screen>
  );
}
