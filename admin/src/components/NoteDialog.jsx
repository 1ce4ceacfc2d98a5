import { useState } from 'react';
import Field from './Field';
import FormDialog from './FormDialog';

export const MAX_NOTE_LENGTH = 4000;

/**
 * Confirms a staff decision and collects its required note.
 *
 * @param {object} props Other props go to `FormDialog`.
 * @param {(note: string) => Promise<unknown>} props.onConfirm
 * @param {import('react').ReactNode} props.children What the decision does.
 */
export default function NoteDialog({ noteLabel = 'Note', onConfirm, children, ...dialogProps }) {
  const [note, setNote] = useState('');
  return (
    <FormDialog canConfirm={note.trim() !== ''} onConfirm={() => onConfirm(note.trim())} {...dialogProps}>
      <div className="text-secondary">{children}</div>
      <Field
        as="textarea"
        label={noteLabel}
        hint="Required"
        rows={3}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChange={(event) => setNote(event.target.value)}
      />
    </FormDialog>
  );
}
