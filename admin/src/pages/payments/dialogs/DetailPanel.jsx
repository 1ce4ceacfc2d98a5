import DetailList from '../../../components/DetailList';
import { formatMoney } from '../../../utils/format';

/** Returns the rows by which staff find `attempt`, an attempt of `transfer`, on the bank statement. */
export function listTransferDetails(transfer, attempt = transfer) {
  return [
    ['Reference', attempt.reference],
    ['Recipient', transfer.holderName],
    ['Account ending', attempt.last4],
    ['Amount', formatMoney(transfer.amountMinor, transfer.currency)],
  ];
}

export default function DetailPanel({ rows }) {
  return (
    <div className="rounded-xl bg-surface-muted p-3">
      <DetailList rows={rows} />
    </div>
  );
}
