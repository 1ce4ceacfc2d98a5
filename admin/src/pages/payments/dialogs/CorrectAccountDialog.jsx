import { correctRecipient } from '../../../services/payments';
import BankDetailsDialog from './BankDetailsDialog';
import DetailPanel, { listTransferDetails } from './DetailPanel';

export default function CorrectAccountDialog({ transfer, onClose }) {
  return (
    <BankDetailsDialog
      title="Correct the sender’s account"
      confirmLabel="Save account"
      successMessage="Account corrected"
      onConfirm={(details) => correctRecipient(transfer.id, details)}
      onClose={onClose}
    >
      <p className="text-secondary">Check the new details against the bank statement.</p>
      <DetailPanel rows={listTransferDetails(transfer)} />
    </BankDetailsDialog>
  );
}
