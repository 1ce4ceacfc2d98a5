import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import ToastSpacer from '../../components/overlay/ToastSpacer';
import Text from '../../components/Text';
import { useUserId } from '../../stores/session';
import { formatDayLabel } from '../../utils/dates';
import MessageActions from './MessageActions';
import MessageRow from './MessageRow';
import { buildMessageRows, endsGroup, getRowKey, isOwnRow, startsDay } from './messageRows';
import MessageStatus from './MessageStatus';
import OlderMessagesStatus from './OlderMessagesStatus';
import { useLoadOlderMessages } from './queries';
import SafetyNote from './SafetyNote';

// Follows new messages near the bottom, and holds the position while the user reads older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/**
 * @param {object} props
 * @param {string} props.peerId
 * @param {import('../../services/api/schema').ConversationDetail} [props.conversation]
 * @param {import('../../services/api/schema').ChatMessage[]} props.messages Newest first.
 * @param {import('../../stores/outbox').OutboxEntry[]} props.entries
 */
export default function MessageList({ peerId, conversation, messages, entries }) {
  const viewerId = useUserId();
  const listRef = useRef(null);
  const [selectedKey, setSelectedKey] = useState(null);
  const olderMutation = useLoadOlderMessages(peerId);
  const rows = useMemo(
    () => buildMessageRows({ messages, entries, viewerId }),
    [entries, messages, viewerId],
  );
  const selectedRow = selectedKey && rows.find((row) => getRowKey(row, viewerId) === selectedKey);
  const oldestSequence = messages.at(-1)?.sequence;
  const hasOlderMessages = oldestSequence > 1;
  const newestEntryId = entries.at(-1)?.clientId;

  useEffect(() => {
    if (newestEntryId) listRef.current.scrollToOffset({ offset: 0 });
  }, [newestEntryId]);

  function loadOlderMessages() {
    if (hasOlderMessages && !olderMutation.isPending) olderMutation.mutate(oldestSequence);
  }

  function renderRow({ item, index }) {
    const isOwn = isOwnRow(item, viewerId);
    return (
      <View style={styles.row}>
        {startsDay(item, rows[index + 1]) ? (
          <Text role="heading" aria-level={2} variant="caption" color="textTertiary" style={styles.day}>
            {formatDayLabel(item.sentAt)}
          </Text>
        ) : null}
        <MessageRow
          row={item}
          rowKey={getRowKey(item, viewerId)}
          isOwn={isOwn}
          peerName={conversation?.peer.name}
          onSelect={setSelectedKey}
        />
        {endsGroup(item, rows[index - 1]) ? <MessageStatus row={item} isOwn={isOwn} /> : null}
      </View>
    );
  }

  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        data={rows}
        keyExtractor={(row) => getRowKey(row, viewerId)}
        renderItem={renderRow}
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={olderMutation.isError ? undefined : loadOlderMessages}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          hasOlderMessages ? (
            <OlderMessagesStatus hasFailed={olderMutation.isError} onRetry={loadOlderMessages} />
          ) : (
            <SafetyNote conversation={conversation} />
          )
        }
      />
      <ToastSpacer />
      {selectedRow ? (
        <MessageActions
          row={selectedRow}
          isOwn={isOwnRow(selectedRow, viewerId)}
          onClose={() => setSelectedKey(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingVertical: 10 },
  row: { gap: 4, paddingTop: 6 },
  day: { paddingTop: 8, paddingBottom: 4, textAlign: 'center' },
});
