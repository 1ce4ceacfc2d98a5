import NoteDialog from '../../../components/NoteDialog';
import Warning from '../../../components/Warning';
import { downloadExport } from '../../../services/payments';
import { saveExportFile } from './saveExportFile';

export default function DownloadAgainDialog({ transfer, onClose }) {
  return (
    <NoteDialog
      title="Download this export again?"
      noteLabel="Reason"
      confirmLabel="Download again"
      confirmVariant="destructive"
      successMessage="Downloaded"
      onConfirm={async (note) => saveExportFile(await downloadExport(transfer.exportId, note))}
      onClose={onClose}
    >
      <Warning>
        Search the bank’s pending and sent payments for {transfer.reference} first. If it is there, uploading
        the file again can pay everyone in it twice.
      </Warning>
    </NoteDialog>
  );
}
