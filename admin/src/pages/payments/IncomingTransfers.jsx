import { Check, Clock, Landmark, SearchX, Undo2, X } from 'lucide-react';
import { useState } from 'react';
import DataTable from '../../components/DataTable';
import DialogButton from '../../components/DialogButton';
import Pill from '../../components/Pill';
import SearchInput from '../../components/SearchInput';
import UserLink from '../../components/UserLink';
import { fetchHolds } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatAge, formatCode } from '../../utils/format';
import { AMOUNT_COLUMN, REFERENCE_COLUMN } from './columns';
import RecordCreditDialog from './dialogs/RecordCreditDialog';
import Toolbar from './Toolbar';

function getPillProps(hold) {
  if (hold.state === 'pending') return { icon: Clock, children: `Waiting ${formatAge(hold.createdAt)}` };
  if (hold.state === 'succeeded') return { tone: 'success', icon: Check, children: 'Received' };
  const cause = hold.contractState === 'cancelled' ? 'Contract cancelled' : formatCode(hold.failureReason);
  return { tone: 'danger', icon: X, children: cause };
}

const COLUMNS = [
  {
    header: 'Employer',
    hasAvatar: true,
    renderCell: (hold) => <UserLink user={hold.employer} caption={hold.contractTitle} />,
  },
  REFERENCE_COLUMN,
  { header: 'Status', renderCell: (hold) => <Pill {...getPillProps(hold)} /> },
  AMOUNT_COLUMN,
  {
    header: 'Actions',
    isRightAligned: true,
    renderCell: (hold) => (
      <DialogButton
        variant="secondary"
        renderDialog={(onClose) => <RecordCreditDialog hold={hold} onClose={onClose} />}
      >
        Record transfer
      </DialogButton>
    ),
  },
];
const EMPTY_LIST = {
  icon: Landmark,
  title: 'No transfers expected',
  message: 'One appears here when an employer funds a contract.',
};
const NO_MATCHES = {
  icon: SearchX,
  title: 'No match',
  message: 'Try part of the reference, or the employer’s name.',
};

export default function IncomingTransfers() {
  const [searchText, setSearchText] = useState('');
  const filters = searchText ? { query: searchText } : { state: 'pending' };
  const query = usePagedQuery({
    queryKey: ['payments', 'holds', filters],
    fetchPage: (cursor) => fetchHolds({ ...filters, cursor }),
  });

  return (
    <>
      <Toolbar instructions="Match each credit on the bank statement to its reference. Search also finds closed ones.">
        <SearchInput label="Search reference or employer" onSearch={setSearchText} />
        <DialogButton
          variant="outline"
          icon={Undo2}
          renderDialog={(onClose) => <RecordCreditDialog hold={null} onClose={onClose} />}
        >
          Return unmatched
        </DialogButton>
      </Toolbar>
      <DataTable
        label="Incoming transfers"
        query={query}
        columns={COLUMNS}
        empty={searchText ? NO_MATCHES : EMPTY_LIST}
      />
    </>
  );
}
