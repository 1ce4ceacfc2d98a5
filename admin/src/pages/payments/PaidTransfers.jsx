import { CircleCheck } from 'lucide-react';
import DataTable from '../../components/DataTable';
import { fetchOutgoingTransfers } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import { buildOutgoingColumns } from './columns';
import Toolbar from './Toolbar';

const COLUMNS = buildOutgoingColumns('Paid');

export default function PaidTransfers() {
  const query = usePagedQuery({
    queryKey: ['payments', 'paid'],
    fetchPage: (cursor) => fetchOutgoingTransfers({ state: 'paid', cursor }),
  });
  return (
    <>
      <Toolbar instructions="Transfers that have left the client account, newest first." />
      <DataTable
        label="Paid transfers"
        query={query}
        columns={COLUMNS}
        empty={{
          icon: CircleCheck,
          title: 'Nothing paid yet',
          message: 'Transfers that you mark paid are listed here.',
        }}
      />
    </>
  );
}
