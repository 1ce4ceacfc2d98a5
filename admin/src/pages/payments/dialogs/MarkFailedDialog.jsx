import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import Warning from '../../../components/Warning';
import { markTransferFailed } from '../../../services/payments';
import DetailPanel, { listTransferDetails } from './DetailPanel';
import StatementField from './StatementField';

export default function MarkFailedDialog({ transfer, onClose }) {
  const [note, setNote] = useState('');
  return (
    <FormDialog
      title="Mark as failed"
      confirmLabel="Mark failed"
      confirmVariant="destructive"
      successMessage="Marked failed"
      onConfirm={() => markTransferFailed(transfer.id, note)}
      onClose={onClose}
    >
      <DetailPanel rows={listTransferDetails(transfer)} />
      <Warning>
        Continue only if the bank says that it rejected this transfer. One that is missing from the statement
        may still be on its way.
      </Warning>
      <StatementField label="The bank’s reason" value={note} onChange={setNote} />
    </FormDialog>
  );
}
