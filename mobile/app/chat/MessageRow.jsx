import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import OfferCard from '../contracts/OfferCard';
import MessageBubble from './MessageBubble';
import SystemMessage from './SystemMessage';

/**
 * @param {object} props
 * @param {object} props.row A message or an outbox entry.
 * @param {string} props.rowKey
 * @param {boolean} props.isOwn
 * @param {string} [props.peerName]
 * @param {(rowKey: string) => void} props.onSelect Opens the row's actions.
 */
function MessageRow({ row, rowKey, isOwn, peerName, onSelect }) {
  if (row.kind === 'system') return <SystemMessage message={row} isOwn={isOwn} peerName={peerName} />;

  return (
    <View style={isOwn ? styles.own : styles.peer}>
      {row.kind === 'offer' ? (
        <OfferCard contractId={row.contractId} version={row.offerVersion} />
      ) : (
        <MessageBubble row={row} isOwn={isOwn} onSelect={() => onSelect(rowKey)} />
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
  peer: { alignItems: 'flex-start' },
});
