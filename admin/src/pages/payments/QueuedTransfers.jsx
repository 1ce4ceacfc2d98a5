import { useMutation } from '@tanstack/react-query';
import { Download, Pencil } from 'lucide-react';
import { useState } from 'react';
import toast from 'react-hot-toast';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import IconButton from '../../components/IconButton';
import { getErrorMessage } from '../../services/errors';
import { correctRecipient, exportTransfers, fetchOutgoingTransfers } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import BankDetailsDialog from './BankDetailsDialog';
import { buildOutgoingColumns } from './columns';
import { saveExportFile } from './saveExportFile';
import Toolbar from './Toolbar';

const PAGE_SIZE = 100;

export default function QueuedTransfers() {
  const [isExcludedById, setIsExcludedById] = useState({});
  const [correctedTransfer, setCorrectedTransfer] = useState(null);
  const query = usePagedQuery({
    queryKey: ['payments', 'queued'],
    fetchPage: (cursor) => fetchOutgoingTransfers({ state: 'queued', limit: PAGE_SIZE, cursor }),
  });
  const selectedIds = (query.data ?? []).map(({ id }) => id).filter((id) => !isExcludedById[id]);
  const exportMutation = useMutation({
    mutationFn: () => exportTransfers(selectedIds),
    onSuccess: (file) => {
      saveExportFile(file);
      toast.success('Exported. Upload the file to the bank.');
    },
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  const columns = [
    {
      header: 'Export',
      renderCell: ({ id, reference }) => (
        <input
          type="checkbox"
          aria-label={`Export ${reference}`}
          checked={!isExcludedById[id]}
          onChange={(event) => setIsExcludedById({ ...isExcludedById, [id]: !event.target.checked })}
          className="block size-4.5 accent-primary"
        />
      ),
    },
    ...buildOutgoingColumns('Queued'),
    {
      header: 'Account',
      renderCell: (transfer) =>
        transfer.purpose !== 'payout' && (
          <IconButton icon={Pencil} label="Correct account" onClick={() => setCorrectedTransfer(transfer)} />
        ),
    },
  ];

  return (
    <>
      <Toolbar instructions="Export these as one file for the bank. A transfer can be in only one export.">
        <Button
          icon={Download}
          disabled={selectedIds.length === 0}
          isLoading={exportMutation.isPending}
          onClick={() => exportMutation.mutate()}
        >
          Export {selectedIds.length} as CSV
        </Button>
      </Toolbar>
      <DataTable
        label="Transfers to export"
        query={query}
        columns={columns}
        empty={{
          icon: Download,
          title: 'Nothing to export',
          message: 'Payouts, refunds and returns wait here until you export them.',
        }}
      />
      {correctedTransfer && (
        <BankDetailsDialog
          title="Correct the sender’s account"
          confirmLabel="Save account"
          successMessage="Account corrected"
          onConfirm={(details) => correctRecipient(correctedTransfer.id, details)}
          onClose={() => setCorrectedTransfer(null)}
        >
          <p className="text-secondary">
            This {correctedTransfer.purpose} goes to {correctedTransfer.holderName}, account ending{' '}
            {correctedTransfer.last4}. Check the new details against the bank statement.
          </p>
        </BankDetailsDialog>
      )}
    </>
  );
}
