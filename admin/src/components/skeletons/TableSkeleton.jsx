import Table from '../Table';
import PersonSkeleton from './PersonSkeleton';
import SkeletonBlock from './SkeletonBlock';

const ROWS = Array.from({ length: 5 }, (_, id) => ({ id }));

function replaceCells(column) {
  const cell = column.hasAvatar ? (
    <PersonSkeleton />
  ) : (
    <SkeletonBlock className="inline-block h-3 w-24 rounded-full" />
  );
  return { ...column, renderCell: () => cell };
}

/** The real headers of `columns`, above placeholder rows. */
export default function TableSkeleton({ columns }) {
  return (
    <div aria-hidden>
      <Table columns={columns.map(replaceCells)} rows={ROWS} />
    </div>
  );
}
