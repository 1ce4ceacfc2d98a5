import { Landmark } from 'lucide-react';
import DataTable from '../../components/DataTable';
import { fetchOutgoingTransfers } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import { buildOutgoingColumns } from './columns';
import Toolbar from './Toolbar';
import TransferActions from './TransferActions';

const COLUMNS = [
  ...buildOutgoingColumns('Exported'),
  { header: 'Result', isNumeric: true, renderCell: (transfer) => <TransferActions transfer={transfer} /> },
];

export default function ExportedTransfers() {
  const query = usePagedQuery({
    queryKey: ['payments', 'exported'],
    fetchPage: (cursor) => fetchOutgoingTransfers({ state: 'exported', cursor }),
  });
  return (
    <>
      <Toolbar instructions="Record each result once it is on the bank statement. A result cannot be changed." />
      <DataTable
        label="Transfers at the bank"
        query={query}
        columns={COLUMNS}
        empty={{
          icon: Landmark,
          title: 'Nothing at the bank',
          message: 'Exported transfers wait here until you mark them paid or failed.',
        }}
      />
    </>
  );
}
