import { getNextOutboxEntry, removeOutboxEntry, setOutboxError, useOutboxStore } from '../stores/outbox';
import { sendMessage } from './api/chat';
import { isConnectionError } from './api/ApiError';
import { addConnectListener, isSocketConnected } from './socket';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// A message that always crashes the server must not hold back the messages behind it.
const MAX_INTERNAL_ERROR_COUNT = 8;

function isTransientError(error) {
  return isConnectionError(error) || error.code === 'rate_limited';
}

/**
 * Sends the outbox in order, one message at a time. An entry leaves it only after its acknowledgement.
 *
 * @param {(recipientId: string, message: import('./api/schema').ChatMessage) => void} onSent
 * @returns {() => void} Stops sending.
 */
export function startOutboxSender(onSent) {
  let isStopped = false;
  let isSending = false;
  let retryTimer = null;
  let retryCount = 0;
  let internalErrorCount = 0;

  function resumeSending() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextEntry();
  }

  function resetCounts() {
    retryCount = 0;
    internalErrorCount = 0;
  }

  function handleFailure(entry, error) {
    const isInternalError = error.code === 'internal_error';
    if (isInternalError) internalErrorCount += 1;

    if (isTransientError(error) || (isInternalError && internalErrorCount < MAX_INTERNAL_ERROR_COUNT)) {
      retryTimer = setTimeout(
        resumeSending,
        Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
      );
      retryCount += 1;
    } else {
      resetCounts();
      setOutboxError(entry.clientId, error.code);
    }
  }

  function handleSuccess(entry, message) {
    resetCounts();
    onSent(entry.recipientId, message);
    removeOutboxEntry(entry.clientId);
  }

  async function sendNextEntry() {
    const entry = getNextOutboxEntry();
    if (!entry || isStopped || isSending || retryTimer !== null || !isSocketConnected()) return;

    isSending = true;
    await sendMessage(entry).then(
      (message) => handleSuccess(entry, message),
      (error) => handleFailure(entry, error),
    );
    isSending = false;
    sendNextEntry();
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(sendNextEntry);
  const removeConnectListener = addConnectListener(resumeSending);
  sendNextEntry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    removeConnectListener();
  };
}
