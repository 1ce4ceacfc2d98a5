import { useMutation } from '@tanstack/react-query';
import { Check, X } from 'lucide-react';
import { useRef, useState } from 'react';
import toast from 'react-hot-toast';
import { useHotkeys } from 'react-hotkeys-hook';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import { MAX_NOTE_LENGTH } from '../../components/NoteDialog';
import Warning from '../../components/Warning';
import { useCatalog } from '../../services/catalog';
import { approveCredential, getCredentialFileUrl, rejectCredential } from '../../services/credentials';
import { getErrorMessage } from '../../services/errors';
import { useFile } from '../../services/files';
import { getFirstName } from '../../utils/people';
import CorrectionFields from './CorrectionFields';

const NOTE_BY_PRESET = {
  Unreadable: 'We could not read the document. Please upload a sharper photo or a PDF.',
  Cropped: 'Part of the document is cut off. Please upload it with all four corners showing.',
  'Name differs': 'The name on the document does not match the name on your profile.',
};

/** The second click of a double click would approve the next credential. */
function ignoreDoubleClick(event) {
  if (event.detail > 1) event.preventDefault();
}

export default function DecisionForm({ credential }) {
  const fileQuery = useFile(getCredentialFileUrl(credential));
  const approveButtonRef = useRef(null);
  const noteRef = useRef(null);
  const [corrections, setCorrections] = useState(null);
  const [note, setNote] = useState('');
  const [hasTriedRejecting, setHasTriedRejecting] = useState(false);
  const { type, expiry } = corrections ?? credential;
  const validityMonths = useCatalog().licenses.find(({ code }) => code === type)?.validityMonths;
  const lacksExpiry = Boolean(validityMonths) && !expiry;

  // Errors are toasts because a credential that a colleague decided leaves the queue, with this form.
  const showError = (error) => toast.error(getErrorMessage(error));
  const approval = useMutation({
    mutationFn: () => approveCredential(credential, corrections ?? credential),
    onSuccess: () => toast.success(`Approved for ${credential.holder.name}`),
    onError: showError,
  });
  const rejection = useMutation({
    mutationFn: () => rejectCredential(credential, note),
    onSuccess: () => toast.success(`Rejected, and ${credential.holder.name} has your note`),
    onError: showError,
  });

  function handleApprove(event) {
    event.preventDefault();
    approval.mutate();
  }

  function handleReject() {
    setHasTriedRejecting(true);
    if (note.trim()) rejection.mutate();
    else noteRef.current.focus();
  }

  // A held key must not approve the following credentials.
  useHotkeys('shift+a', () => approveButtonRef.current.click(), { ignoreEventWhen: (event) => event.repeat });
  useHotkeys('n', () => noteRef.current.focus(), { preventDefault: true });

  return (
    <Card title="Decision">
      <form onSubmit={handleApprove} className="-mt-1.5 space-y-2.5">
        <p className="text-meta text-secondary">
          Check that the name, type and expiry match the document, and that it is fully legible.{' '}
          {!corrections && (
            <button
              type="button"
              className="font-semibold text-primary-text hover:underline"
              onClick={() => setCorrections({ type: credential.type, expiry: credential.expiry })}
            >
              Correct type or expiry
            </button>
          )}
        </p>
        {lacksExpiry && (
          <Warning>This type normally expires. Approved without a date, it stays verified for good.</Warning>
        )}
        {corrections && <CorrectionFields values={corrections} onChange={setCorrections} />}
        <Field
          as="textarea"
          ref={noteRef}
          label="Note to holder"
          hint="Required to reject"
          placeholder={`Tell ${getFirstName(credential.holder.name)} what to fix`}
          rows={3}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChange={(event) => setNote(event.target.value)}
          error={hasTriedRejecting && !note.trim() && 'Write a note, so the holder knows what to fix.'}
        />
        <div className="flex flex-wrap gap-1.5 text-meta *:grow *:justify-center">
          {Object.entries(NOTE_BY_PRESET).map(([preset, presetNote]) => (
            <Chip key={preset} onClick={() => setNote(`${note} ${presetNote}`.trim())}>
              {preset}
            </Chip>
          ))}
        </div>
        <div className="flex gap-2 pt-1.5">
          <Button
            variant="destructive"
            icon={X}
            isLoading={rejection.isPending || rejection.isSuccess}
            onClick={handleReject}
          >
            Reject with note
          </Button>
          <Button
            ref={approveButtonRef}
            type="submit"
            icon={Check}
            title="Shift+A"
            disabled={!fileQuery.isSuccess}
            isLoading={approval.isPending || approval.isSuccess}
            onClick={ignoreDoubleClick}
            className="flex-1"
          >
            Approve
          </Button>
        </div>
      </form>
    </Card>
  );
}
