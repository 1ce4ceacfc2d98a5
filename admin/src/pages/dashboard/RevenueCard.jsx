import { ChartColumn } from 'lucide-react';
import { useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import { formatMoney } from '../../utils/format';
import MonthlyBarChart from './MonthlyBarChart';

const SERIES = [
  { dataKey: 'releasedMinor', name: 'Paid to crew', fill: 'var(--color-primary)' },
  { dataKey: 'feeMinor', name: 'Platform fees', fill: 'var(--color-text)' },
];

export default function RevenueCard({ ledgers, className }) {
  const [currency, setCurrency] = useState(null);
  const ledger = ledgers.find((candidate) => candidate.currency === currency) ?? ledgers[0];

  if (!ledger) {
    return (
      <Card className={className}>
        <EmptyState
          icon={ChartColumn}
          title="No payments yet"
          message="Payouts and fees appear after the first contract is funded."
        />
      </Card>
    );
  }
  return (
    <Card className={className}>
      <div className="mb-2 flex flex-wrap items-start justify-between gap-3">
        <h2 className="text-base font-semibold">Payouts and fees by month</h2>
        <FilterChips
          label="Currency"
          options={ledgers.map((row) => ({ value: row.currency, label: row.currency }))}
          value={ledger.currency}
          onChange={setCurrency}
        />
      </div>
      <MonthlyBarChart
        rows={ledger.months}
        series={SERIES}
        height={250}
        formatValue={(amountMinor) => formatMoney(amountMinor, ledger.currency)}
      />
    </Card>
  );
}
