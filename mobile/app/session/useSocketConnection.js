import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { addConnectListener, openSocket } from '../../services/socket';
import chat from '../chat/socketHandlers';
import contracts from '../contracts/socketHandlers';
import daywork from '../daywork/socketHandlers';
import notifications from '../notifications/socketHandlers';
import rewards from '../rewards/socketHandlers';
import sites from '../sites/socketHandlers';

const FEATURE_HANDLERS = [chat, contracts, daywork, notifications, rewards, sites];
const AREAS_WITHOUT_EVENTS = ['catalog', 'feed'];

/** Keeps the session's socket open and passes each server event to every feature that handles it. */
export function useSocketConnection() {
  const { createSocket } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    // The server does not replay events, so whatever was fetched without a socket is fetched again.
    const removeConnectListener = addConnectListener(() =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !AREAS_WITHOUT_EVENTS.includes(queryKey[0]),
      }),
    );
    const closeSocket = openSocket({
      createSocket,
      onEvent: (event, payload) =>
        FEATURE_HANDLERS.forEach((handlers) => handlers[event]?.(queryClient, payload)),
    });
    return () => {
      removeConnectListener();
      closeSocket();
    };
  }, [createSocket, queryClient]);
}
