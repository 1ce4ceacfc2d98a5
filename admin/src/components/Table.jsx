import clsx from 'clsx';

/**
 * @typedef {object} Column
 * @property {string} header
 * @property {(row: object) => import('react').ReactNode} renderCell
 * @property {boolean} [isRightAligned]
 * @property {boolean} [hasAvatar] Selects the column's loading placeholder.
 */

function getAlignmentClass(column) {
  return column.isRightAligned ? 'text-right' : 'text-left';
}

/** @param {{label: string, columns: Column[], rows: {id: string}[]}} props `label` is the accessible name. */
export default function Table({ label, columns, rows }) {
  return (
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
  );
}
