import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import { markTransferReturned } from '../../../services/payments';
import DetailPanel, { listTransferDetails } from './DetailPanel';
import StatementField from './StatementField';

const EFFECT_BY_PURPOSE = {
  payout: 'The money goes back into escrow, and the crew member is asked for new bank details.',
  refund: 'The money goes back into escrow and the employer is told. The next attempt waits under To check.',
  return: 'The next attempt waits under To check, where you can correct the account.',
};

export default function MarkReturnedDialog({ transfer, onClose }) {
  const [bankTransactionId, setBankTransactionId] = useState('');
  const [note, setNote] = useState('');
  return (
    <FormDialog
      title="Record money that came back"
      confirmLabel="Record it"
      successMessage="Recorded. The money is owed again."
      onConfirm={() => markTransferReturned(transfer.id, { bankTransactionId, note })}
      onClose={onClose}
    >
      <p className="text-secondary">{EFFECT_BY_PURPOSE[transfer.purpose]}</p>
      <DetailPanel rows={listTransferDetails(transfer)} />
      <StatementField
        label="Transaction ID of the credit"
        hint="As on the statement"
        value={bankTransactionId}
        onChange={setBankTransactionId}
      />
      <StatementField label="The bank’s reason" value={note} onChange={setNote} />
    </FormDialog>
  );
}
