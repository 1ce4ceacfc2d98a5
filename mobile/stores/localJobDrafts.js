import { createUserStore } from './createUserStore';

/** @typedef {{id: string, values: object}} LocalJobDraft `values` are those of the job form. */

const useLocalJobDraftStore = createUserStore('localJobDrafts', () => ({ drafts: [] }));

function listOtherDrafts(draftId) {
  return useLocalJobDraftStore.getState().drafts.filter(({ id }) => id !== draftId);
}

/** @returns {LocalJobDraft[]} The most recently saved first. */
export function useLocalJobDrafts() {
  return useLocalJobDraftStore((state) => state.drafts);
}

/** @param {LocalJobDraft} draft */
export function saveLocalJobDraft(draft) {
  useLocalJobDraftStore.setState({ drafts: [draft, ...listOtherDrafts(draft.id)] });
}

export function deleteLocalJobDraft(draftId) {
  useLocalJobDraftStore.setState({ drafts: listOtherDrafts(draftId) });
}
