import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import Warning from '../../../components/Warning';
import { approveRetry } from '../../../services/payments';
import { formatDateTime } from '../../../utils/format';
import DetailPanel, { listTransferDetails } from './DetailPanel';

export default function ApproveRetryDialog({ transfer, onClose }) {
  const [isChecked, setIsChecked] = useState(false);
  const { approvalBlockedUntil, isReturned } = transfer.previousAttempt;
  return (
    <FormDialog
      title="Send this money again?"
      confirmLabel="Approve for export"
      canConfirm={isChecked}
      successMessage="Approved for export"
      onConfirm={() => approveRetry(transfer.id)}
      onClose={onClose}
    >
      <p className="text-secondary">
        Look up the last attempt at the bank first. If it reached the recipient, another one pays them twice.
      </p>
      <DetailPanel rows={listTransferDetails(transfer, transfer.previousAttempt)} />
      {approvalBlockedUntil ? (
        <Warning>
          You recorded this failure, so a colleague must check it. You can approve it yourself from{' '}
          {formatDateTime(approvalBlockedUntil)}.
        </Warning>
      ) : (
        <label className="flex gap-2.5 font-medium">
          <input
            type="checkbox"
            checked={isChecked}
            onChange={(event) => setIsChecked(event.target.checked)}
            className="mt-px size-4.5 shrink-0 accent-primary"
          />
          {isReturned
            ? 'The statement shows this money coming back.'
            : 'The bank shows it as rejected, and the statement has no debit for it.'}
        </label>
      )}
    </FormDialog>
  );
}
