import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import { markPreviousAttemptPaid } from '../../../services/payments';
import DetailPanel, { listTransferDetails } from './DetailPanel';
import StatementField from './StatementField';

export default function CorrectResultDialog({ transfer, onClose }) {
  const [bankTransactionId, setBankTransactionId] = useState('');
  return (
    <FormDialog
      title="Was the last attempt paid?"
      confirmLabel="Mark paid"
      successMessage="Marked paid. Nothing more is sent."
      onConfirm={() => markPreviousAttemptPaid(transfer.id, bankTransactionId)}
      onClose={onClose}
    >
      <p className="text-secondary">
        Continue if the statement shows this debit and the money has not come back. It then counts as paid,
        and nothing more is sent.
      </p>
      <DetailPanel rows={listTransferDetails(transfer, transfer.previousAttempt)} />
      <StatementField
        label="Transaction ID of the debit"
        hint="As on the statement"
        value={bankTransactionId}
        onChange={setBankTransactionId}
      />
    </FormDialog>
  );
}
