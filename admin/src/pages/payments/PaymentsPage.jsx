import { useQuery } from '@tanstack/react-query';
import { useSearchParams } from 'react-router-dom';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import { fetchPaymentCounts } from '../../services/payments';
import ExportedTransfers from './ExportedTransfers';
import FailedSettlements from './FailedSettlements';
import IncomingTransfers from './IncomingTransfers';
import PaidTransfers from './PaidTransfers';
import QueuedTransfers from './QueuedTransfers';
import RetriesInReview from './RetriesInReview';

const VIEWS = [
  { value: 'expected', label: 'Incoming', Component: IncomingTransfers },
  { value: 'inReview', label: 'To check', Component: RetriesInReview },
  { value: 'queued', label: 'To export', Component: QueuedTransfers },
  { value: 'exported', label: 'At the bank', Component: ExportedTransfers },
  { value: 'failed', label: 'Failed', Component: FailedSettlements },
  { value: 'paid', label: 'Paid', Component: PaidTransfers },
];

export default function PaymentsPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const { data: counts } = useQuery({ queryKey: ['payments', 'counts'], queryFn: fetchPaymentCounts });
  const view = VIEWS.find(({ value }) => value === searchParams.get('view')) ?? VIEWS[0];
  const options = VIEWS.map(({ value, label }) => ({
    value,
    label: counts?.[value] ? `${label} ${counts[value]}` : label,
  }));

  return (
    <Page title="Payments" subtitle="Money into and out of the client account">
      <FilterChips
        label="View"
        options={options}
        value={view.value}
        onChange={(value) => setSearchParams({ view: value })}
      />
      <view.Component />
    </Page>
  );
}
