import { Check, Download, X } from 'lucide-react';
import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import NoteDialog from '../../components/NoteDialog';
import { downloadExport, markTransferFailed, markTransferPaid } from '../../services/payments';
import { formatMoney } from '../../utils/format';
import FormDialog from '../../components/FormDialog';
import { saveExportFile } from './saveExportFile';

/** The actions on an exported transfer. */
export default function TransferActions({ transfer }) {
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const description = `${formatMoney(transfer.amountMinor, transfer.currency)} to ${transfer.holderName}`;

  return (
    <div className="flex items-center justify-end gap-2 text-left normal-nums">
      <IconButton icon={Download} label="Download its file again" onClick={() => setDialogName('download')} />
      <Button variant="destructive" icon={X} onClick={() => setDialogName('failed')}>
        Failed
      </Button>
      <Button variant="secondary" icon={Check} onClick={() => setDialogName('paid')}>
        Paid
      </Button>
      {dialogName === 'paid' && (
        <FormDialog
          title="Mark as paid?"
          confirmLabel="Mark paid"
          successMessage="Marked paid"
          onConfirm={() => markTransferPaid(transfer.id)}
          onClose={closeDialog}
        >
          <p className="text-secondary">
            The statement shows {description}, with reference {transfer.reference}.
          </p>
        </FormDialog>
      )}
      {dialogName === 'failed' && (
        <NoteDialog
          title="Mark as failed?"
          noteLabel="The bank’s reason"
          confirmLabel="Mark failed"
          confirmVariant="destructive"
          successMessage="Marked failed"
          onConfirm={(note) => markTransferFailed(transfer.id, note)}
          onClose={closeDialog}
        >
          A new transfer of {description} will be queued. Continue only if the bank rejected this one and the
          money is in the client account.
        </NoteDialog>
      )}
      {dialogName === 'download' && (
        <NoteDialog
          title="Download this export again?"
          noteLabel="Reason"
          confirmLabel="Download again"
          confirmVariant="destructive"
          successMessage="Downloaded"
          onConfirm={async (note) => saveExportFile(await downloadExport(transfer.exportId, note))}
          onClose={closeDialog}
        >
          The file has every transfer of this export that has no result yet. If the bank already has it,
          uploading it again pays everyone in it twice.
        </NoteDialog>
      )}
    </div>
  );
}
