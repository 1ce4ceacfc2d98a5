import DialogButton from '../../components/DialogButton';
import { formatCode, formatDateTime, formatMoney } from '../../utils/format';
import StackedCell from './StackedCell';

export const AMOUNT_COLUMN = {
  header: 'Amount',
  isRightAligned: true,
  renderCell: (row) => (
    <span className="font-semibold tabular-nums">{formatMoney(row.amountMinor, row.currency)}</span>
  ),
};

export const REFERENCE_COLUMN = {
  header: 'Reference',
  renderCell: (row) => <span className="font-mono text-meta">{row.reference}</span>,
};

export const RECIPIENT_COLUMN = {
  header: 'Recipient',
  renderCell: (transfer) => (
    <StackedCell caption={`Account ending ${transfer.last4}`}>{transfer.holderName}</StackedCell>
  ),
};

export const PURPOSE_COLUMN = {
  header: 'Purpose',
  renderCell: (transfer) => (
    <StackedCell caption={transfer.contractTitle ?? 'No matching contract'}>
      {formatCode(transfer.purpose)}
    </StackedCell>
  ),
};

export function buildOutgoingColumns(dateHeader) {
  return [
    RECIPIENT_COLUMN,
    PURPOSE_COLUMN,
    REFERENCE_COLUMN,
    {
      header: dateHeader,
      renderCell: (transfer) => (
        <span className="whitespace-nowrap">{formatDateTime(transfer.stateChangedAt)}</span>
      ),
    },
    AMOUNT_COLUMN,
  ];
}

/** @param {import('./transferActions').TransferAction[]} actions */
export function buildActionColumn(actions) {
  return {
    header: 'Actions',
    isRightAligned: true,
    renderCell: (transfer) => (
      <div className="flex items-center justify-end gap-2">
        {actions
          .filter(({ appliesTo }) => appliesTo?.(transfer) ?? true)
          .map(({ buttonProps, Dialog }) => (
            <DialogButton
              key={buttonProps.label ?? buttonProps.children}
              {...buttonProps}
              renderDialog={(onClose) => <Dialog transfer={transfer} onClose={onClose} />}
            />
          ))}
      </div>
    ),
  };
}
