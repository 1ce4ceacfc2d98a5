import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import toast from 'react-hot-toast';
import { getErrorMessage } from '../services/errors';
import Button from './Button';
import Dialog from './Dialog';
import Field from './Field';

export const MAX_NOTE_LENGTH = 1000;

/**
 * Confirms a staff decision and collects its required note.
 *
 * @param {object} props
 * @param {(note: string) => Promise<unknown>} props.onConfirm On failure the dialog stays open with the note.
 * @param {import('react').ReactNode} props.children What the decision does.
 */
export default function NoteDialog({
  title,
  noteLabel = 'Note',
  confirmLabel,
  confirmVariant,
  successMessage,
  onConfirm,
  onClose,
  children,
}) {
  const [note, setNote] = useState('');
  const mutation = useMutation({
    mutationFn: () => onConfirm(note.trim()),
    onSuccess: () => {
      toast.success(successMessage);
      onClose();
    },
  });

  function handleSubmit(event) {
    event.preventDefault();
    mutation.mutate();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form onSubmit={handleSubmit} className="space-y-4">
        <div className="text-secondary">{children}</div>
        <Field
          as="textarea"
          label={noteLabel}
          hint="Required"
          rows={3}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChange={(event) => setNote(event.target.value)}
          error={mutation.error && getErrorMessage(mutation.error)}
        />
        <div className="flex justify-end gap-2">
          <Button variant="outline" onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant={confirmVariant}
            disabled={!note.trim()}
            isLoading={mutation.isPending}
          >
            {confirmLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
