import { History } from 'lucide-react';
import DataTable from '../../components/DataTable';
import UserLink from '../../components/UserLink';
import { fetchAuditEntries } from '../../services/auditLog';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatCode, formatDateTime } from '../../utils/format';

const COLUMNS = [
  { header: 'When', renderCell: (entry) => formatDateTime(entry.createdAt) },
  { header: 'Staff', renderCell: (entry) => <UserLink user={entry.staff} /> },
  { header: 'Action', renderCell: (entry) => formatCode(entry.action) },
  { header: 'Note', renderCell: (entry) => entry.note },
];

export default function AuditTable({ filters }) {
  const query = usePagedQuery({
    queryKey: ['auditEntries', filters],
    fetchPage: (cursor) => fetchAuditEntries({ ...filters, cursor }),
  });
  return (
    <DataTable
      label="Decision log"
      query={query}
      columns={COLUMNS}
      empty={{
        icon: History,
        title: 'Nothing logged yet',
        message: 'Staff decisions and document views appear here.',
      }}
    />
  );
}
