import Card from './Card';
import LoadMoreButton from './LoadMoreButton';
import QueryState from './QueryState';
import TableSkeleton from './skeletons/TableSkeleton';
import Table from './Table';
import { useFocusRecovery } from './useFocusRecovery';

/**
 * @param {object} props
 * @param {string} props.label The table's accessible name.
 * @param {object} props.query The result of `usePagedQuery`; each item has an `id`.
 * @param {import('./Table').Column[]} props.columns
 * @param {object} props.empty The props of the `EmptyState`.
 */
export default function DataTable({ label, query, columns, empty }) {
  const focusTargetRef = useFocusRecovery(query.data?.map(({ id }) => id).join());
  return (
    <Card isFlush ref={focusTargetRef} tabIndex={-1}>
      <QueryState query={query} skeleton={<TableSkeleton columns={columns} />} empty={empty}>
        {(rows) => <Table label={label} columns={columns} rows={rows} />}
      </QueryState>
      <LoadMoreButton query={query} />
    </Card>
  );
}
