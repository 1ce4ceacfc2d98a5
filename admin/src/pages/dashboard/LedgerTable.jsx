import Card from '../../components/Card';
import { formatMoney } from '../../utils/format';

const AMOUNT_COLUMNS = [
  { header: 'Funded', field: 'fundedMinor' },
  { header: 'Paid to crew', field: 'releasedMinor' },
  { header: 'Fees', field: 'feeMinor' },
  { header: 'Refunded', field: 'refundedMinor' },
  { header: 'In escrow', field: 'balanceMinor' },
];

export default function LedgerTable({ ledgers, className }) {
  return (
    <Card title="Escrow by currency" isFlush className={className}>
      <div className="overflow-x-auto">
        <table aria-label="Escrow by currency" className="w-full text-right tabular-nums">
          <thead className="text-xs text-secondary">
            <tr className="*:px-4 *:pb-3 *:font-semibold">
              <th scope="col" className="text-left">
                Currency
              </th>
              {AMOUNT_COLUMNS.map(({ header }) => (
                <th key={header} scope="col">
                  {header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {ledgers.map((ledger) => (
              <tr key={ledger.currency} className="h-13 border-t border-border *:px-4">
                <th scope="row" className="text-left font-semibold">
                  {ledger.currency}
                </th>
                {AMOUNT_COLUMNS.map(({ field }) => (
                  <td key={field} className="last:font-semibold last:text-primary-text">
                    {formatMoney(ledger[field], ledger.currency)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </Card>
  );
}
