import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import { markTransferPaid } from '../../../services/payments';
import DetailPanel, { listTransferDetails } from './DetailPanel';
import StatementField from './StatementField';

export default function MarkPaidDialog({ transfer, onClose }) {
  const [bankTransactionId, setBankTransactionId] = useState('');
  return (
    <FormDialog
      title="Mark as paid"
      confirmLabel="Mark paid"
      successMessage="Marked paid"
      onConfirm={() => markTransferPaid(transfer.id, bankTransactionId)}
      onClose={onClose}
    >
      <DetailPanel rows={listTransferDetails(transfer)} />
      <StatementField
        label="Transaction ID of the debit"
        hint="As on the statement"
        value={bankTransactionId}
        onChange={setBankTransactionId}
      />
    </FormDialog>
  );
}
