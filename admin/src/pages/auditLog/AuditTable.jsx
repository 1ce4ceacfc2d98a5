import { History } from 'lucide-react';
import DataTable from '../../components/DataTable';
import UserLink from '../../components/UserLink';
import { fetchAuditEntries } from '../../services/auditLog';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatDateTime } from '../../utils/format';
import ActionPill from './ActionPill';

const COLUMNS = [
  {
    header: 'When',
    renderCell: (entry) => (
      <span className="whitespace-nowrap tabular-nums">{formatDateTime(entry.createdAt)}</span>
    ),
  },
  { header: 'Action', renderCell: (entry) => <ActionPill action={entry.action} /> },
  {
    header: 'Member',
    hasAvatar: true,
    renderCell: (entry) =>
      entry.subject && (
        <div className="min-w-44">
          <UserLink user={entry.subject} />
        </div>
      ),
  },
  {
    header: 'Note',
    renderCell: (entry) => <p className="max-w-sm text-secondary wrap-anywhere">{entry.note}</p>,
  },
  { header: 'Staff', renderCell: (entry) => entry.staff.name },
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
      columns={filters.subjectId ? COLUMNS.filter(({ header }) => header !== 'Member') : COLUMNS}
      empty={{
        icon: History,
        title: 'Nothing logged yet',
        message: 'Staff decisions and document views appear here.',
      }}
    />
  );
}
