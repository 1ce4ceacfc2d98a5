import { useCallback, useEffect, useRef } from 'react';

import { createUserStore } from '../../stores/createUserStore';

const useDraftStore = createUserStore('formDrafts', () => ({ drafts: {} }));

function setDraft(draftKey, values) {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: values } }));
}

/**
 * Persists the form's unsaved values for the signed-in user, and restores them when the form mounts again.
 *
 * @param {string} draftKey Identifies the form and its subject, such as `job.${jobId}`.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {{omittedName?: string}} [options] A field that is not persisted, such as an identity document.
 * @returns {() => void} Deletes the draft and stops recording. Call it after a save or a discard.
 */
export function useFormDraft(draftKey, { getValues, reset, subscribe }, { omittedName } = {}) {
  const unsubscribeRef = useRef(null);

  useEffect(() => {
    const draft = useDraftStore.getState().drafts[draftKey];
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });

    unsubscribeRef.current = subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        const entries = Object.entries(values).filter(([name]) => name !== omittedName);
        setDraft(draftKey, isDirty ? Object.fromEntries(entries) : undefined);
      },
    });
    return unsubscribeRef.current;
  }, [draftKey, omittedName, getValues, reset, subscribe]);

  return useCallback(() => {
    unsubscribeRef.current?.();
    setDraft(draftKey, undefined);
  }, [draftKey]);
}
