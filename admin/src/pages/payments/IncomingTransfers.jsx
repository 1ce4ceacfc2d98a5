import { Check, Clock, Landmark, Undo2, X } from 'lucide-react';
import { useState } from 'react';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import Pill from '../../components/Pill';
import SearchInput from '../../components/SearchInput';
import UserLink from '../../components/UserLink';
import { fetchHolds } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatAge, formatCode } from '../../utils/format';
import { AMOUNT_COLUMN, REFERENCE_COLUMN } from './columns';
import RecordCreditDialog from './RecordCreditDialog';
import Toolbar from './Toolbar';

function renderState(hold) {
  if (hold.state === 'succeeded')
    return (
      <Pill tone="success" icon={Check}>
        Received
      </Pill>
    );
  if (hold.state === 'failed')
    return (
      <Pill tone="danger" icon={X}>
        {formatCode(hold.failureReason)}
      </Pill>
    );
  if (hold.contractState === 'cancelled') return <Pill tone="warning">Contract cancelled</Pill>;
  return <Pill icon={Clock}>Waiting {formatAge(hold.createdAt)}</Pill>;
}

export default function IncomingTransfers() {
  const [searchText, setSearchText] = useState('');
  // `{hold}` while the dialog is open; `hold` is null for a credit that matches no reference.
  const [dialogProps, setDialogProps] = useState(null);
  const filters = searchText ? { query: searchText } : { state: 'pending' };
  const query = usePagedQuery({
    queryKey: ['payments', 'holds', filters],
    fetchPage: (cursor) => fetchHolds({ ...filters, cursor }),
  });
  const columns = [
    {
      header: 'Employer',
      renderCell: (hold) => <UserLink user={hold.employer} caption={hold.contractTitle} />,
    },
    REFERENCE_COLUMN,
    { header: 'Status', renderCell: renderState },
    AMOUNT_COLUMN,
    {
      header: 'Action',
      isNumeric: true,
      renderCell: (hold) => (
        <Button variant="secondary" onClick={() => setDialogProps({ hold })}>
          Record transfer
        </Button>
      ),
    },
  ];

  return (
    <>
      <Toolbar instructions="Match each credit on the bank statement to its reference. Search also finds closed ones.">
        <SearchInput label="Search reference or employer" onSearch={setSearchText} />
        <Button variant="outline" icon={Undo2} onClick={() => setDialogProps({ hold: null })}>
          Return unmatched
        </Button>
      </Toolbar>
      <DataTable
        label="Incoming transfers"
        query={query}
        columns={columns}
        empty={
          searchText
            ? {
                icon: Landmark,
                title: 'No match',
                message: 'Try part of the reference, or the sender’s name.',
              }
            : {
                icon: Landmark,
                title: 'No transfers expected',
                message: 'One appears here when an employer funds a contract.',
              }
        }
      />
      {dialogProps && <RecordCreditDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}
