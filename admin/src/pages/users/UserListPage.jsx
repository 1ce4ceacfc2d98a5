import { SearchX } from 'lucide-react';
import { useState } from 'react';
import AccountStatePill from '../../components/AccountStatePill';
import DataTable from '../../components/DataTable';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import SearchInput from '../../components/SearchInput';
import UserLink from '../../components/UserLink';
import { useCatalog } from '../../services/catalog';
import { usePagedQuery } from '../../services/usePagedQuery';
import { fetchAccounts } from '../../services/users';
import { formatCode, formatDate } from '../../utils/format';

const STATUS_OPTIONS = ['all', 'verified', 'suspended', 'staff'].map((value) => ({
  value,
  label: formatCode(value),
}));

export default function UserListPage() {
  const [status, setStatus] = useState('all');
  const [searchText, setSearchText] = useState('');
  const { getRoleLabel } = useCatalog();
  const query = usePagedQuery({
    queryKey: ['users', 'list', status, searchText],
    fetchPage: (cursor) => fetchAccounts({ status, query: searchText, cursor }),
  });

  const columns = [
    {
      header: 'Member',
      hasAvatar: true,
      renderCell: (account) => (
        <UserLink
          user={account}
          caption={account.homePortName || account.isStaff ? (account.email ?? account.phone) : 'No profile'}
        />
      ),
    },
    { header: 'Roles', renderCell: (account) => account.roles.map(getRoleLabel).join(', ') },
    { header: 'Home port', renderCell: (account) => account.homePortName },
    {
      header: 'Joined',
      renderCell: (account) => <span className="whitespace-nowrap">{formatDate(account.createdAt)}</span>,
    },
    { header: 'Status', renderCell: (account) => <AccountStatePill account={account} /> },
  ];

  return (
    <Page
      title="Members"
      subtitle="Newest first"
      actions={<SearchInput label="Search name, email or phone" onSearch={setSearchText} />}
    >
      <FilterChips label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <DataTable
        label="Members"
        query={query}
        columns={columns}
        empty={{ icon: SearchX, title: 'No members found', message: 'Try another search or status.' }}
      />
    </Page>
  );
}
