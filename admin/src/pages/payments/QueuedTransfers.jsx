import { Download } from 'lucide-react';
import { useState } from 'react';
import DataTable from '../../components/DataTable';
import DialogButton from '../../components/DialogButton';
import { useOutgoingTransfers } from '../../services/payments';
import { buildActionColumn, buildOutgoingColumns } from './columns';
import ExportDialog from './dialogs/ExportDialog';
import Toolbar from './Toolbar';
import { CORRECT_ACCOUNT, CORRECT_RESULT } from './transferActions';

const PAGE_SIZE = 100;
const COLUMNS = [...buildOutgoingColumns('Queued'), buildActionColumn([CORRECT_ACCOUNT, CORRECT_RESULT])];
const EMPTY_LIST = {
  icon: Download,
  title: 'Nothing to export',
  message: 'Payouts, refunds and returns wait here until you export them.',
};

export default function QueuedTransfers() {
  const [isExcludedById, setIsExcludedById] = useState({});
  const query = useOutgoingTransfers({ state: 'queued', limit: PAGE_SIZE });
  const selectedTransfers = (query.data ?? []).filter(({ id }) => !isExcludedById[id]);
  const selectionColumn = {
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
  };

  return (
    <>
      <Toolbar instructions="Export these as one file for the bank. A transfer can be in only one export.">
        <DialogButton
          icon={Download}
          disabled={selectedTransfers.length === 0}
          renderDialog={(onClose) => <ExportDialog transfers={selectedTransfers} onClose={onClose} />}
        >
          Export {selectedTransfers.length || ''} as CSV
        </DialogButton>
      </Toolbar>
      <DataTable
        label="Transfers to export"
        query={query}
        columns={[selectionColumn, ...COLUMNS]}
        empty={EMPTY_LIST}
      />
    </>
  );
}
