import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserId } from '../../stores/session';
import { useIsAppActive } from '../../utils/useIsAppActive';
import { useMarkConversationRead } from './queries';

/** Marks the chat read, up to the newest incoming message in `messages`, while it is on screen. */
export function useReadMark(peerId, messages) {
  const viewerId = useUserId();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { mutate: markRead } = useMarkConversationRead();
  const sequence = messages.find((message) => message.senderId !== viewerId)?.sequence;

  useEffect(() => {
    if (sequence && isFocused && isAppActive) markRead({ peerId, sequence });
  }, [isAppActive, isFocused, markRead, peerId, sequence]);
}
