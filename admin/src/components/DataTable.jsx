import clsx from 'clsx';
import Card from './Card';
import LoadMoreButton from './LoadMoreButton';
import QueryState from './QueryState';

function getAlignmentClass(column) {
  return column.isNumeric ? 'text-right tabular-nums' : 'text-left';
}

/**
 * @param {object} props
 * @param {string} props.label The table's accessible name.
 * @param {object} props.query The result of `usePagedQuery`; each item has an `id`.
 * @param {{header: string, renderCell: Function, isNumeric?: boolean}[]} props.columns
 * @param {object} props.empty The props of the `EmptyState`.
 */
export default function DataTable({ label, query, columns, empty }) {
  return (
    <Card isFlush>
      <QueryState query={query} empty={empty}>
        {(rows) => (
          <div className="overflow-x-auto">
            <table aria-label={label} className="w-full min-w-2xl">
              <thead className="text-xs text-secondary">
                <tr>
                  {columns.map((column) => (
                    <th
                      key={column.header}
                      scope="col"
                      className={clsx('px-4 py-3 font-semibold', getAlignmentClass(column))}
                    >
                      {column.header}
                    </th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {rows.map((row) => (
                  <tr key={row.id} className="h-15 border-t border-border hover:bg-background">
                    {columns.map((column) => (
                      <td key={column.header} className={clsx('px-4 py-2', getAlignmentClass(column))}>
                        {column.renderCell(row)}
                      </td>
                    ))}
                  </tr>
                ))}
              </tbody>
            </table>
          </div>
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </Card>
  );
}
