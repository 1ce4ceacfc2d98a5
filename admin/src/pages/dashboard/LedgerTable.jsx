import clsx from 'clsx';
import Card from '../../components/Card';
import Table from '../../components/Table';
import { formatMoney } from '../../utils/format';

function buildAmountColumn(header, field, className) {
  return {
    header,
    isRightAligned: true,
    renderCell: (ledger) => (
      <span className={clsx('tabular-nums', className)}>{formatMoney(ledger[field], ledger.currency)}</span>
    ),
  };
}

const COLUMNS = [
  { header: 'Currency', renderCell: (ledger) => <span className="font-semibold">{ledger.currency}</span> },
  buildAmountColumn('Funded', 'fundedMinor'),
  buildAmountColumn('Paid to crew', 'releasedMinor'),
  buildAmountColumn('Fees', 'feeMinor'),
  buildAmountColumn('Refunded', 'refundedMinor'),
  buildAmountColumn('In escrow', 'balanceMinor', 'font-semibold text-primary-text'),
];

export default function LedgerTable({ ledgers, className }) {
  const rows = ledgers.map((ledger) => ({ ...ledger, id: ledger.currency }));
  return (
    <Card title="Escrow by currency" isFlush className={className}>
      {rows.length > 0 ? (
        <Table label="Escrow by currency" columns={COLUMNS} rows={rows} />
      ) : (
        <p className="px-4 pb-4 text-secondary">No contract has been funded yet.</p>
      )}
    </Card>
  );
}
