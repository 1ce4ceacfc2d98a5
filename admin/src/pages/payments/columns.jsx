import { formatCode, formatDateTime, formatMoney } from '../../utils/format';
import StackedCell from './StackedCell';

export const AMOUNT_COLUMN = {
  header: 'Amount',
  isNumeric: true,
  renderCell: (row) => <span className="font-semibold">{formatMoney(row.amountMinor, row.currency)}</span>,
};

export const REFERENCE_COLUMN = {
  header: 'Reference',
  renderCell: (row) => <span className="font-mono text-meta">{row.reference}</span>,
};

export function buildOutgoingColumns(dateHeader) {
  return [
    {
      header: 'Recipient',
      renderCell: (transfer) => (
        <StackedCell caption={`Account ending ${transfer.last4}`}>{transfer.holderName}</StackedCell>
      ),
    },
    {
      header: 'Purpose',
      renderCell: (transfer) => (
        <StackedCell caption={transfer.contractTitle ?? 'No matching contract'}>
          {formatCode(transfer.purpose)}
        </StackedCell>
      ),
    },
    REFERENCE_COLUMN,
    { header: dateHeader, renderCell: (transfer) => formatDateTime(transfer.stateChangedAt) },
    AMOUNT_COLUMN,
  ];
}
