import { CircleCheck, SearchX } from 'lucide-react';
import { useState } from 'react';
import DataTable from '../../components/DataTable';
import SearchInput from '../../components/SearchInput';
import { useOutgoingTransfers } from '../../services/payments';
import { buildActionColumn, buildOutgoingColumns } from './columns';
import Toolbar from './Toolbar';
import { MARK_RETURNED } from './transferActions';

const COLUMNS = [...buildOutgoingColumns('Paid'), buildActionColumn([MARK_RETURNED])];
const EMPTY_LIST = {
  icon: CircleCheck,
  title: 'Nothing paid yet',
  message: 'Transfers that you mark paid are listed here.',
};
const NO_MATCHES = { icon: SearchX, title: 'No match', message: 'Try part of the reference.' };

export default function PaidTransfers() {
  const [searchText, setSearchText] = useState('');
  const query = useOutgoingTransfers({ state: 'paid', query: searchText });
  return (
    <>
      <Toolbar instructions="Transfers that have left the client account, newest first. If one comes back, record it here.">
        <SearchInput label="Search reference" onSearch={setSearchText} />
      </Toolbar>
      <DataTable
        label="Paid transfers"
        query={query}
        columns={COLUMNS}
        empty={searchText ? NO_MATCHES : EMPTY_LIST}
      />
    </>
  );
}
