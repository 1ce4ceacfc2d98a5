import { Landmark } from 'lucide-react';
import DataTable from '../../components/DataTable';
import { useOutgoingTransfers } from '../../services/payments';
import { buildActionColumn, buildOutgoingColumns } from './columns';
import Toolbar from './Toolbar';
import { DOWNLOAD_AGAIN, MARK_FAILED, MARK_PAID } from './transferActions';

const COLUMNS = [
  ...buildOutgoingColumns('Exported'),
  buildActionColumn([DOWNLOAD_AGAIN, MARK_FAILED, MARK_PAID]),
];
const EMPTY_LIST = {
  icon: Landmark,
  title: 'Nothing at the bank',
  message: 'Exported transfers wait here until you mark them paid or failed.',
};

export default function ExportedTransfers() {
  const query = useOutgoingTransfers({ state: 'exported' });
  return (
    <>
      <Toolbar instructions="Mark a transfer paid once it is on the statement, or failed once the bank has rejected it." />
      <DataTable label="Transfers at the bank" query={query} columns={COLUMNS} empty={EMPTY_LIST} />
    </>
  );
}
