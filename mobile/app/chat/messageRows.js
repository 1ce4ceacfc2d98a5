import { differenceInMinutes, isSameDay } from 'date-fns';

const GROUP_WINDOW_MINUTES = 5;

/** Returns the list's rows, newest first: the outbox entries that the server does not have, then `messages`. */
export function buildMessageRows({ messages, entries, viewerId }) {
  const sentClientIds = new Set(
    messages.filter((message) => message.senderId === viewerId).map((message) => message.clientId),
  );
  return [...entries.filter((entry) => !sentClientIds.has(entry.clientId)).reverse(), ...messages];
}

export function isOutboxEntry(row) {
  return row.sequence === undefined;
}

export function isOwnRow(row, viewerId) {
  return isOutboxEntry(row) || row.senderId === viewerId;
}

/** An own message keeps the key of its outbox entry, so its bubble stays mounted when it is sent. */
export function getRowKey(row, viewerId) {
  return (isOwnRow(row, viewerId) && row.clientId) || row.id;
}

export function startsDay(row, olderRow) {
  return !isOutboxEntry(row) && !(olderRow && isSameDay(row.sentAt, olderRow.sentAt));
}

/** Consecutive messages of one sender form a group, which has one status line under its last message. */
export function endsGroup(row, newerRow) {
  if (row.kind === 'system') return false;
  if (!newerRow || isOutboxEntry(newerRow) || newerRow.kind === 'system') return true;
  return (
    newerRow.senderId !== row.senderId ||
    startsDay(newerRow, row) ||
    differenceInMinutes(newerRow.sentAt, row.sentAt) >= GROUP_WINDOW_MINUTES
  );
}
