import { createUserStore } from './createUserStore';

const useChatDraftsStore = createUserStore('chatDrafts', () => ({}));

export function useChatDraft(peerId) {
  return useChatDraftsStore((drafts) => drafts[peerId] ?? '');
}

export function setChatDraft(peerId, text) {
  // JSON omits an undefined value, so an empty draft leaves nothing in storage.
  useChatDraftsStore.setState({ [peerId]: text || undefined });
}
