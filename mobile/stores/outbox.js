import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { createUserStore } from './createUserStore';

/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId The key by which the server de-duplicates a resent message.
 * @property {string} recipientId
 * @property {string} body
 * @property {string | null} errorCode The server's refusal. A failed entry is not sent until it is retried.
 */

/** The unsent messages, oldest first. */
export const useOutboxStore = createUserStore('outbox', () => ({ entries: [] }));

function updateEntries(getEntries) {
  useOutboxStore.setState(({ entries }) => ({ entries: getEntries(entries) }));
}

export function enqueueMessage({ recipientId, body }) {
  updateEntries((entries) => [...entries, { clientId: randomUUID(), recipientId, body, errorCode: null }]);
}

export function removeOutboxEntry(clientId) {
  updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
}

export function setOutboxError(clientId, errorCode) {
  updateEntries((entries) =>
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, errorCode } : entry)),
  );
}

/** @returns {OutboxEntry | undefined} */
export function getNextOutboxEntry() {
  return useOutboxStore.getState().entries.find((entry) => entry.errorCode === null);
}

/** @returns {OutboxEntry[]} */
export function useOutboxEntries(recipientId) {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.recipientId === recipientId)),
  );
}

export function useUnsentMessageCount() {
  return useOutboxStore(({ entries }) => entries.length);
}
