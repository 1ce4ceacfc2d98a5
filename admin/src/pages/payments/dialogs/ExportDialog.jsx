import FormDialog from '../../../components/FormDialog';
import Warning from '../../../components/Warning';
import { exportTransfers } from '../../../services/payments';
import { formatMoney } from '../../../utils/format';
import DetailPanel from './DetailPanel';
import { saveExportFile } from './saveExportFile';

function listTotals(transfers) {
  return Object.entries(Object.groupBy(transfers, ({ currency }) => currency)).map(([currency, group]) => {
    const totalMinor = group.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
    return [`Total in ${currency}`, formatMoney(totalMinor, currency)];
  });
}

export default function ExportDialog({ transfers, onClose }) {
  return (
    <FormDialog
      title="Export for the bank"
      confirmLabel="Download CSV"
      successMessage="Exported. Upload the file to the bank once."
      onConfirm={async () => saveExportFile(await exportTransfers(transfers.map(({ id }) => id)))}
      onClose={onClose}
    >
      <p className="text-secondary">
        Note these figures. The bank must show the same ones before you authorize the file.
      </p>
      <DetailPanel rows={[['Transfers', transfers.length], ...listTotals(transfers)]} />
      <Warning>Upload the file once, then delete it. A second upload can pay everyone in it twice.</Warning>
    </FormDialog>
  );
}
